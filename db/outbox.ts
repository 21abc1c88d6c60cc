import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES, type Change } from '@wordwren/core';

import type { Database, Turn } from './database';
import { deleteRows, JSON_LIST, putRows, queryOne } from './statements';

export const PROFILE_SUBJECT = 'profile';

/** Leaves ample room for the changes' ids and the cursor. */
const MAX_CHANGE_BYTES = MAX_SYNC_BYTES / 2;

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

/** The oldest changes that fit in one request. */
export async function nextChanges(turn: Turn): Promise<(Change & { id: string })[]> {
  const rows = await turn.query<{ id: string; json: string }>(
    `WITH oldest AS (SELECT * FROM outbox WHERE NOT isRefused ORDER BY position LIMIT ?),
       sized AS (SELECT *, sum(octet_length(json)) OVER (ORDER BY position) AS bytes FROM oldest)
     SELECT id, json FROM sized WHERE bytes <= ? ORDER BY position`,
    [MAX_SYNC_CHANGES, MAX_CHANGE_BYTES],
  );
  return rows.map(({ id, json }) => ({ id, ...(JSON.parse(json) as Change) }));
}

/** Forgets the changes that the server stored. A refused one is kept, but set aside. */
export async function settleChanges(
  turn: Turn,
  sent: { id: string }[],
  refused: { id: string }[],
): Promise<void> {
  const refusedIds = refused.map(({ id }) => id);
  const storedIds = sent.map(({ id }) => id).filter((id) => !refusedIds.includes(id));
  await deleteRows(turn, 'outbox', storedIds);
  await turn.query(`UPDATE outbox SET isRefused = 1 WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(refusedIds),
  ]);
}

export async function requeueRefused(db: Database): Promise<void> {
  await db.write((turn) => turn.query('UPDATE outbox SET isRefused = 0 WHERE isRefused'), 'sync');
}

/** Those of the subjects that have a change queued, and the logs that these changes name. */
export async function findQueuedIds(turn: Turn, subjectIds: string[]): Promise<Set<string>> {
  const rows = await turn.query<{ subjectId: string; logId: string | null }>(
    `SELECT subjectId, logId FROM json_each(?) CROSS JOIN outbox ON subjectId = value`,
    [JSON.stringify([...new Set(subjectIds)])],
  );
  return new Set(rows.flatMap(({ subjectId, logId }) => (logId ? [subjectId, logId] : subjectId)));
}
