import { addLocalDays } from '@wordwren/core';

import { localDateIn } from '../clock';
import type { RowIds } from './batch';
import { queryOwned, TABLES, type Owner } from './tables';

const MAX_EARLY_LOGS = 200;

export async function countRows(owner: Owner): Promise<number> {
  const counts = await queryOwned<{ count: number }>(
    owner,
    Object.values(TABLES)
      .map(({ name }) => `SELECT count(*) FROM ${name} WHERE user_id = $1`)
      .join(' UNION ALL '),
  );
  return counts.reduce((total, { count }) => total + count, 0);
}

/** Logs come last, but a new device needs today's first gradings to keep to the new-card limit. */
export async function withRecentFirstGradings(
  owner: Owner,
  named: RowIds,
  now: Date,
): Promise<RowIds> {
  const possibleTodays = [-1, 0, 1].map((days) => addLocalDays(localDateIn('UTC', now), days));
  const logs = await queryOwned<{ id: string; cardId: string }>(
    owner,
    `SELECT id, card_id AS "cardId" FROM review_logs
     WHERE user_id = $1 AND review_date = ANY($2) AND prev_interval = 0 AND NOT is_undone LIMIT $3`,
    [possibleTodays, MAX_EARLY_LOGS],
  );
  return {
    ...named,
    cards: [...named.cards, ...logs.map(({ cardId }) => cardId)],
    logs: [...named.logs, ...logs.map(({ id }) => id)],
  };
}
