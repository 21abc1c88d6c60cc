import { PROFILE_COLUMNS } from '../accounts/users';
import type { Queryable } from '../database/pool';
import type { Infrastructure } from '../infrastructure';
import { HOLD_RECIPIENTS } from './devices';
import { SWITCH_OF_KIND, type DailyNotice } from './kinds';
import { MORNING_HOUR, wallClockIn, type WallClock } from './local-time';

/** How late a notice may still be chosen: after downtime, or when the clocks skip its time. */
const CATCH_UP = '2 hours';

/** An SQL condition on `users`. `date` is an SQL expression. */
export function earnedXpOn(date: string): string {
  return `EXISTS (
    SELECT FROM xp_events
    WHERE xp_events.user_id = users.id AND xp_events.date = ${date} AND amount > 0)`;
}

/** `time` and `condition` are SQL on `users` and their wall clock, `wall`. */
type Rule = { kind: DailyNotice['kind']; time: string; condition: string };

const RULES: Rule[] = [
  { kind: 'streak', time: 'reminder_time::time', condition: `NOT ${earnedXpOn('wall.date')}` },
  { kind: 'wordOfDay', time: `time '${MORNING_HOUR}:00'`, condition: 'true' },
];

/** Zones are worked out here, since PostgreSQL lacks or misreads some names that devices give. */
async function readWallClocks(db: Queryable, now: Date): Promise<WallClock[]> {
  const { rows } = await db.query<{ timezone: string }>('SELECT DISTINCT timezone FROM users');
  return rows.map(({ timezone }) => wallClockIn(timezone, now));
}

/** Of several servers that find one user due, only the one that moves their date queues anything. */
async function queueDue(db: Queryable, rule: Rule, clocks: WallClock[], now: Date): Promise<void> {
  const lateness = `(wall.time - ${rule.time})`;
  await db.query(
    `WITH due AS (
       SELECT user_id, sign_in_id, wall.date, wall.midnight
       FROM json_to_recordset($1) AS wall (timezone text, date date, time time, midnight timestamptz)
       JOIN users USING (timezone)
       JOIN devices ON user_id = users.id
       WHERE ${PROFILE_COLUMNS[SWITCH_OF_KIND[rule.kind]]} AND ${rule.condition}
         AND ${lateness} BETWEEN '0' AND $4
         AND registered_at <= $3::timestamptz - ${lateness}
         AND NOT EXISTS (
           SELECT FROM daily_notices AS last
           WHERE last.user_id = users.id AND last.kind = $2 AND last.date >= wall.date)
       ${HOLD_RECIPIENTS}
     ), claimed AS (
       INSERT INTO daily_notices AS last (user_id, kind, date)
       SELECT DISTINCT user_id, $2, date FROM due ORDER BY user_id
       ON CONFLICT (user_id, kind) DO UPDATE SET date = excluded.date WHERE last.date < excluded.date
       RETURNING user_id
     )
     INSERT INTO queued_notices (user_id, sign_in_id, notice, send_at, expires_at)
     SELECT user_id, sign_in_id, jsonb_build_object('kind', $2, 'date', date), $3, midnight
     FROM due JOIN claimed USING (user_id)`,
    [JSON.stringify(clocks), rule.kind, now, CATCH_UP],
  );
}

/** Queues the streak reminders and words whose time has come where their users live. */
export async function queueDailyNotices({ db, clock }: Infrastructure): Promise<void> {
  const now = clock.now();
  const clocks = await readWallClocks(db, now);
  for (const rule of RULES) await queueDue(db, rule, clocks, now);
}
