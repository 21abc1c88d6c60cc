import type { LocalDate } from '@wordwren/core';

import { inTransaction, type Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import type { Notice } from '../notices/notifier';
import { readStandings, resultOf, type LeagueResult } from './league-standings';
import { weekStartAt } from './league-week';

const LEAGUES_PER_BATCH = 100;

/** Marks a batch of ended leagues as settled, passing over those that another server holds. */
async function claimEndedLeagues(tx: Queryable, currentWeek: LocalDate): Promise<string[]> {
  const { rows } = await tx.query<{ id: string }>(
    `UPDATE leagues SET is_settled = true WHERE id = ANY(ARRAY(
       SELECT id FROM leagues WHERE NOT is_settled AND week_start < $1
       ORDER BY week_start LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     )) RETURNING id`,
    [currentWeek, LEAGUES_PER_BATCH],
  );
  return rows.map(({ id }) => id);
}

async function storeResults(
  tx: Queryable,
  leagueIds: string[],
  results: LeagueResult[],
): Promise<void> {
  await tx.query(
    `UPDATE league_members SET next_tier = results.tier
     FROM json_to_recordset($2) AS results ("leagueId" bigint, "userId" uuid, tier text)
     WHERE league_id = ANY($1) AND league_id = results."leagueId" AND user_id = results."userId"`,
    [leagueIds, JSON.stringify(results)],
  );
}

function toNotice({ userId, rank, outcome, tier }: LeagueResult): Notice {
  return { kind: 'league', userId, rank, outcome, tier };
}

/** Closes every league whose week has ended, however long ago, and tells its members once. */
export async function settleLeagues({
  db,
  clock,
  notifier,
}: Pick<Dependencies, 'db' | 'clock' | 'notifier'>): Promise<void> {
  const currentWeek = weekStartAt(clock.now());
  let hasMore = true;
  while (hasMore) {
    hasMore = await inTransaction(db, async (tx) => {
      const leagueIds = await claimEndedLeagues(tx, currentWeek);
      const results = (await readStandings(tx, leagueIds)).map(resultOf);
      await storeResults(tx, leagueIds, results);
      await notifier.queue(tx, results.map(toNotice));
      return leagueIds.length === LEAGUES_PER_BATCH;
    });
  }
}
