import type { SyncReply, SyncRequest } from '@wordwren/core';

import type { Database } from '@/db/database';
import { readSyncRequest, readSyncStatus, storeSyncReply } from '@/db/sync-state';

export type Exchange = {
  storedCount: number;
  refusedCount: number;
  hasMoreToSend: boolean;
  hasMoreToPull: boolean;
  hasMoreCardsToPull: boolean;
};

/** The server sends history and logs only once it has sent every deck and card. */
function isPastCards({ cursor: from }: SyncRequest, { cursor: to }: SyncReply): boolean {
  return to.history > (from?.history ?? 0) || to.logs > (from?.logs ?? 0);
}

/** One request of a sync: sends the oldest queued changes, and stores the page that comes back. */
export async function exchange(
  db: Database,
  send: (request: SyncRequest) => Promise<SyncReply>,
): Promise<Exchange> {
  const request = await readSyncRequest(db);
  const reply = await send(request);
  await storeSyncReply(db, request, reply);

  const { unsynced, refused } = await readSyncStatus(db);
  return {
    storedCount: request.changes.length - reply.refused.length,
    refusedCount: reply.refused.length,
    hasMoreToSend: unsynced > refused,
    hasMoreToPull: reply.hasMore,
    hasMoreCardsToPull: reply.hasMore && !isPastCards(request, reply),
  };
}
