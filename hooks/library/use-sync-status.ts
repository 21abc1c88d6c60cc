import { readSyncStatus, type SyncStatus } from '@/db/sync-state';
import { useHasAccount } from '@/hooks/use-has-account';
import { useOnline } from '@/hooks/use-online';
import { useSessionStore } from '@/stores/session-store';

import { useLibraryQuery } from './use-library-query';

export type SyncPhase = 'signedOut' | 'offline' | 'firstSync' | 'refused' | 'waiting' | 'synced';

function onlinePhase({ firstSyncProgress, refused, unsynced }: SyncStatus): SyncPhase {
  if (firstSyncProgress !== null) return 'firstSync';
  if (refused > 0) return 'refused';
  return unsynced > 0 ? 'waiting' : 'synced';
}

/** Null for a guest. */
export function useSyncStatus(): (SyncStatus & { phase: SyncPhase }) | null {
  const hasAccount = useHasAccount();
  const hasToken = useSessionStore((session) => session.token !== null);
  const isOnline = useOnline();
  const { data: status } = useLibraryQuery(['sync-status'], readSyncStatus);

  if (!hasAccount || !status) return null;
  if (!hasToken) return { ...status, phase: 'signedOut' };
  return { ...status, phase: isOnline ? onlinePhase(status) : 'offline' };
}
