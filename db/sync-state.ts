import type { SyncCursor, SyncReply, SyncRequest } from '@wordwren/core';

import type { Database } from './database';
import { nextChanges, settleChanges } from './outbox';
import { storePulledRows } from './pulled-rows';
import { queryOne } from './statements';

export type SyncStatus = {
  /** Changes that the server does not have, the refused among them. */
  unsynced: number;
  refused: number;
  /** How much of this device's first sync has come, from 0 to 1. Null once it is complete. */
  firstSyncProgress: number | null;
};

export function readSyncRequest(db: Database): Promise<SyncRequest> {
  return db.read(async (turn) => {
    const { cursorJson } = await queryOne<{ cursorJson: string }>(
      turn,
      'SELECT cursorJson FROM device',
    );
    return {
      cursor: JSON.parse(cursorJson) as SyncCursor | null,
      changes: await nextChanges(turn),
    };
  });
}

/** The cursor is stored with the rows that it brought, so a sync that is cut off resumes. */
export function storeSyncReply(
  db: Database,
  request: SyncRequest,
  reply: SyncReply,
): Promise<void> {
  return db.write(async (turn) => {
    await settleChanges(turn, request.changes, reply.refused);
    await storePulledRows(turn, reply);
    await turn.query(
      `UPDATE device SET cursorJson = ?, clockOffsetMs = ?, hasCaughtUp = hasCaughtUp OR ?,
         rowsExpected = coalesce(?, rowsExpected), rowsReceived = rowsReceived + ?`,
      [
        JSON.stringify(reply.cursor),
        reply.serverTime - turn.now.getTime(),
        Number(!reply.hasMore),
        reply.totalRows,
        Object.values(reply.rows).flat().length,
      ],
    );
  }, 'sync');
}

export function readSyncStatus(db: Database): Promise<SyncStatus> {
  return db.read((turn) =>
    queryOne<SyncStatus>(
      turn,
      `SELECT (SELECT count(*) FROM outbox) AS unsynced,
         (SELECT count(*) FROM outbox WHERE isRefused) AS refused,
         iif(hasCaughtUp, NULL, min(1.0 * rowsReceived / max(rowsExpected, 1), 1)) AS firstSyncProgress
       FROM device`,
    ),
  );
}
