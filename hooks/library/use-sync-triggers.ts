import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { useToday } from '@/hooks/use-today';
import { libraryKey } from '@/services/library/library';
import { showToast } from '@/services/toast';
import { useSessionStore } from '@/stores/session-store';

import { useDatabase } from './use-database';
import { useDeviceTimeZone, usePulledProfile } from './use-profile-upkeep';

function useSyncing(): void {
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

function useRefusalToast(): void {
  const { sync } = useServices();
  const text = useText();

  useEffect(
    () =>
      sync.on('refused', () =>
        showToast({
          message: text.sync.refusal,
          detail: text.sync.refusalDetail,
          tone: 'error',
          action: { label: text.common.retry, onPress: () => void sync.restart() },
        }),
      ),
    [sync, text],
  );
}

function useRefreshOnNewDay(): void {
  const { library, queryClient } = useServices();
  const today = useToday();

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: libraryKey(library.current().userId) });
  }, [library, queryClient, today]);
}

/** Keeps the library in step with the server, the calendar and the time zone. */
export function useSyncTriggers(): void {
  useSyncing();
  useRefusalToast();
  useRefreshOnNewDay();
  usePulledProfile();
  useDeviceTimeZone();
}
