import type { Change } from '@wordwren/core';

import type { Database, Turn } from './database';
import { putRows, queryOne } from './statements';

const PROFILE_SUBJECT = 'profile';

/** The row that a pull must leave alone while the change waits. For a log, that is its card. */
function subjectOf(change: Change): string {
  if ('cardId' in change) return change.cardId;
  if ('deckId' in change) return change.deckId;
  return 'entryId' in change ? change.entryId : PROFILE_SUBJECT;
}

export async function queueChanges(turn: Turn, changes: Change[]): Promise<void> {
  if (!turn.syncs) return;
  const rows = changes.map((change) => ({
    id: turn.newId(),
    subjectId: subjectOf(change),
    logId: 'logId' in change ? change.logId : null,
    json: JSON.stringify(change),
  }));
  await putRows(turn, 'outbox', rows);
}

/** The server's time as well as this device knows it, and above the version being replaced. */
export async function nextStamp(turn: Turn, replacedStamp = 0): Promise<number> {
  const { clockOffsetMs } = await queryOne<{ clockOffsetMs: number }>(
    turn,
    'SELECT clockOffsetMs FROM device',
  );
  return Math.max(turn.now.getTime() + clockOffsetMs, replacedStamp + 1);
}

export async function countUnsynced(db: Database): Promise<number> {
  const { count } = await db.read((turn) =>
    queryOne<{ count: number }>(turn, 'SELECT count(*) AS count FROM outbox'),
  );
  return count;
}
