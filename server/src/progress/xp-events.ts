import {
  xpForDay,
  type LocalDate,
  type ReviewDay,
  type User,
  type XpDay,
  type XpDays,
  type XpSource,
} from '@wordwren/core';

import { localDateIn } from '../clock';
import { queryOne, type Queryable } from '../database/pool';
import { plausibleReviewDates, weekStartAt } from './league-week';

export type Activity = { source: Exclude<XpSource, 'review'>; id: string };

/** Returns the activity's XP. One that was paid for before keeps what it got then. */
export async function payForActivity(
  tx: Queryable,
  user: User,
  { source, id }: Activity,
  now: Date,
): Promise<number> {
  const today = localDateIn(user.timezone, now);
  const { earlier } = await queryOne<{ earlier: number }>(
    tx,
    'SELECT count(*)::int AS earlier FROM xp_events WHERE user_id = $1 AND date = $2 AND source = $3',
    [user.id, today, source],
  );
  const due = xpForDay(source, earlier + 1) - xpForDay(source, earlier);

  const { amount } = await queryOne<{ amount: number }>(
    tx,
    `INSERT INTO xp_events (user_id, source, activity_id, date, activities, amount, league_week, created_at)
     VALUES ($1, $2, $3, $4, 1, $5, $6, $7)
     ON CONFLICT (user_id, source, activity_id) DO UPDATE SET amount = xp_events.amount
     RETURNING amount`,
    [user.id, source, id, today, due, weekStartAt(now), now],
  );
  return amount;
}

/**
 * Sets the review XP of each day. Only a plausible date counts for the league, and then only by
 * what it gains this week: XP that it held before was sent ahead of time, or has counted already.
 */
export async function payForReviews(
  tx: Queryable,
  user: User,
  days: ReviewDay[],
  now: Date,
): Promise<void> {
  const { from, to } = plausibleReviewDates(user, now);
  const weekStart = weekStartAt(now);
  const rows = days.map(({ date, cardsReviewed }) => ({
    date,
    activities: cardsReviewed,
    amount: xpForDay('review', cardsReviewed),
    league_week: date >= from && date <= to ? weekStart : null,
  }));

  await tx.query(
    `INSERT INTO xp_events AS stored
       (user_id, source, activity_id, date, activities, amount, league_week, created_at)
     SELECT $1, 'review', to_char(date, 'YYYY-MM-DD'), date, activities, amount, league_week, $3
     FROM json_populate_recordset(NULL::xp_events, $2)
     ON CONFLICT (user_id, source, activity_id) DO UPDATE SET
       activities = excluded.activities,
       amount = excluded.amount,
       league_week = excluded.league_week,
       earlier_amount = CASE
         WHEN stored.league_week = excluded.league_week THEN stored.earlier_amount
         ELSE greatest(stored.earlier_amount, stored.amount)
       END`,
    [user.id, JSON.stringify(rows), now],
  );
}

export async function sumLeagueXp(
  db: Queryable,
  userId: string,
  weekStart: LocalDate,
): Promise<number> {
  const { xp } = await queryOne<{ xp: number }>(
    db,
    `SELECT coalesce(sum(amount - earlier_amount), 0)::int AS xp FROM xp_events
     WHERE user_id = $1 AND league_week = $2 AND amount > earlier_amount`,
    [userId, weekStart],
  );
  return xp;
}

export async function readXpDays(db: Queryable, userId: string): Promise<XpDays> {
  const { rows } = await db.query<XpDay & { isReview: boolean }>(
    `SELECT date, source = 'review' AS "isReview", sum(amount)::int AS xp FROM xp_events
     WHERE user_id = $1 AND amount > 0 GROUP BY date, "isReview" ORDER BY date`,
    [userId],
  );
  const days: XpDays = { reviewDays: [], practiceDays: [] };
  for (const { isReview, ...day } of rows) days[isReview ? 'reviewDays' : 'practiceDays'].push(day);
  return days;
}
