import {
  deriveProgress,
  highestThreshold,
  LEAGUE_TIERS,
  MASTERED_FROM_DAYS,
  type Feats,
  type User,
  type XpSource,
} from '@wordwren/core';

import { localDateIn } from '../clock';
import { queryOne, type Queryable } from '../database/pool';
import { readXpDays } from './xp-events';

async function measureXp(
  db: Queryable,
  userId: string,
): Promise<Pick<Feats, XpSource | 'totalXp'>> {
  const { rows } = await db.query<{ source: XpSource; activities: number; xp: number }>(
    `SELECT source, sum(activities)::int AS activities, sum(amount)::int AS xp
     FROM xp_events WHERE user_id = $1 GROUP BY source`,
    [userId],
  );
  const feats = { review: 0, tutor: 0, listening: 0, story: 0, pronunciation: 0, totalXp: 0 };
  for (const { source, activities, xp } of rows) {
    feats[source] = activities;
    feats.totalXp += xp;
  }
  return feats;
}

/** Stops counting where no achievement asks for more, so a large library syncs as fast as a small one. */
function measureCards(
  db: Queryable,
  userId: string,
): Promise<Pick<Feats, 'cardsSaved' | 'cardsMastered'>> {
  return queryOne(
    db,
    `WITH kept AS (SELECT interval_days FROM cards WHERE user_id = $1 AND NOT is_deleted)
     SELECT
       (SELECT count(*)::int FROM (SELECT FROM kept LIMIT $2) AS saved) AS "cardsSaved",
       (SELECT count(*)::int FROM (SELECT FROM kept WHERE interval_days >= $3 LIMIT $4) AS mastered)
         AS "cardsMastered"`,
    [userId, highestThreshold('cardsSaved'), MASTERED_FROM_DAYS, highestThreshold('cardsMastered')],
  );
}

function measureLeagues(db: Queryable, userId: string): Promise<Pick<Feats, 'tiersClimbed'>> {
  return queryOne(
    db,
    `SELECT coalesce(max(array_position($2, tier)) - 1, 0) AS "tiersClimbed"
     FROM league_members JOIN leagues ON leagues.id = league_id WHERE user_id = $1`,
    [userId, LEAGUE_TIERS],
  );
}

export async function measureFeats(db: Queryable, user: User, now: Date): Promise<Feats> {
  const { streak } = deriveProgress(await readXpDays(db, user.id), localDateIn(user.timezone, now));
  return {
    longestStreak: streak.longest,
    ...(await measureXp(db, user.id)),
    ...(await measureCards(db, user.id)),
    ...(await measureLeagues(db, user.id)),
  };
}
