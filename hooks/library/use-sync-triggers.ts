import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSessionStore } from '@/stores/session-store';

import { useDatabase } from './use-database';

export function useSyncTriggers(): void {
  const { sync } = useServices();
  const db = useDatabase();
  const token = useSessionStore((session) => session.token);

  useEffect(() => {
    if (token === null) return;
    void sync.restart();
    const subscriptions = [
      db.onWrite((writer) => writer === 'user' && sync.soon()),
      // On leaving too, since timers stop in the background.
      focusManager.subscribe(() => sync.now()),
      onlineManager.subscribe((isOnline) => isOnline && sync.now()),
    ];
    return () => subscriptions.forEach((stop) => stop());
  }, [sync, db, token]);
}
