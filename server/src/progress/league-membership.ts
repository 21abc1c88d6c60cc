import { LEAGUE_SIZE, type LeagueTier, type LocalDate } from '@wordwren/core';

import { queryOne, type Queryable } from '../database/pool';
import { leagueNameOf } from './league-names';
import { findMembership, findTier } from './league-standings';
import { weekStartAt } from './league-week';
import { sumLeagueXp } from './xp-events';

type Entry = { userId: string; weekStart: LocalDate; weeklyXp: number };

/** Holds the tier until `tx` ends, so that two users cannot both take a group's last place. */
async function findLeagueWithRoom(
  tx: Queryable,
  tier: LeagueTier,
  weekStart: LocalDate,
): Promise<string> {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('leagues'), hashtext($1))`, [tier]);
  const {
    rows: [newest],
  } = await tx.query<{ id: string; size: number }>(
    `SELECT id, (SELECT count(*)::int FROM league_members WHERE league_id = leagues.id) AS size
     FROM leagues WHERE week_start = $1 AND tier = $2 AND NOT is_settled ORDER BY id DESC LIMIT 1`,
    [weekStart, tier],
  );
  if (newest && newest.size < LEAGUE_SIZE) return newest.id;

  const { id } = await queryOne<{ id: string }>(
    tx,
    'INSERT INTO leagues (week_start, tier) VALUES ($1, $2) RETURNING id',
    [weekStart, tier],
  );
  return id;
}

async function joinLeague(tx: Queryable, { userId, weekStart, weeklyXp }: Entry): Promise<void> {
  const tier = await findTier(tx, userId, weekStart);
  const leagueId = await findLeagueWithRoom(tx, tier, weekStart);
  await tx.query(
    `INSERT INTO league_members (user_id, week_start, league_id, display_name, weekly_xp)
     VALUES ($1, $2, $3, $4, $5)`,
    [userId, weekStart, leagueId, leagueNameOf(userId), weeklyXp],
  );
}

async function leaveLeague(tx: Queryable, { userId, weekStart }: Entry): Promise<void> {
  await tx.query('DELETE FROM league_members WHERE user_id = $1 AND week_start = $2', [
    userId,
    weekStart,
  ]);
}

async function setWeeklyXp(tx: Queryable, { userId, weekStart, weeklyXp }: Entry): Promise<void> {
  await tx.query(
    `UPDATE league_members SET weekly_xp = $3, arrival = DEFAULT
     WHERE user_id = $1 AND week_start = $2`,
    [userId, weekStart, weeklyXp],
  );
}

/** A user is in this week's league for as long as they have XP that counts for it. */
export async function updateLeagueEntry(tx: Queryable, userId: string, now: Date): Promise<void> {
  const weekStart = weekStartAt(now);
  const entry = { userId, weekStart, weeklyXp: await sumLeagueXp(tx, userId, weekStart) };
  const storedXp = (await findMembership(tx, userId, weekStart))?.weeklyXp ?? 0;

  if (entry.weeklyXp === storedXp) return;
  if (storedXp === 0) await joinLeague(tx, entry);
  else if (entry.weeklyXp === 0) await leaveLeague(tx, entry);
  else await setWeeklyXp(tx, entry);
}
