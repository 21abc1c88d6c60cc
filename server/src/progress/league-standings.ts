import {
  LEAGUE_TIERS,
  leagueOutcome,
  leagueWeekAt,
  tierAfter,
  type League,
  type LeagueGroup,
  type LeagueMember,
  type LeagueOutcome,
  type LeagueTier,
  type LocalDate,
} from '@wordwren/core';

import type { Queryable } from '../database/pool';
import { weekStartAt } from './league-week';

type Seat = { leagueId: string; userId: string };
type Standing = Seat & LeagueGroup & Omit<LeagueMember, 'isYou'>;
export type LeagueResult = Seat & { rank: number; outcome: LeagueOutcome; tier: LeagueTier };

/** Every member of these leagues, each league by rank. */
export async function readStandings(db: Queryable, leagueIds: string[]): Promise<Standing[]> {
  const { rows } = await db.query<Standing>(
    `SELECT leagues.id AS "leagueId", tier, members.* FROM leagues, LATERAL (
       SELECT user_id AS "userId", display_name AS "displayName", weekly_xp AS "weeklyXp",
         count(*) OVER ()::int AS size,
         row_number() OVER (ORDER BY weekly_xp DESC, arrival)::int AS rank
       FROM league_members WHERE league_id = leagues.id
     ) AS members
     WHERE leagues.id = ANY($1) ORDER BY leagues.id, rank`,
    [leagueIds],
  );
  return rows;
}

/** The `tier` is the one in which the member plays next. */
export function resultOf({ leagueId, userId, rank, tier, size }: Standing): LeagueResult {
  const outcome = leagueOutcome({ tier, size }, rank);
  return { leagueId, userId, rank, outcome, tier: tierAfter(tier, outcome) };
}

/** The result of the user's last league sets it, even while that is waiting to be settled. */
export async function findTier(
  db: Queryable,
  userId: string,
  weekStart: LocalDate,
): Promise<LeagueTier> {
  const {
    rows: [last],
  } = await db.query<{ leagueId: string; nextTier: LeagueTier | null }>(
    `SELECT league_id AS "leagueId", next_tier AS "nextTier" FROM league_members
     WHERE user_id = $1 AND week_start < $2 ORDER BY week_start DESC LIMIT 1`,
    [userId, weekStart],
  );
  if (last?.nextTier) return last.nextTier;

  const standings = last ? await readStandings(db, [last.leagueId]) : [];
  const own = standings.find((standing) => standing.userId === userId);
  return own ? resultOf(own).tier : LEAGUE_TIERS[0];
}

export async function findMembership(
  db: Queryable,
  userId: string,
  weekStart: LocalDate,
): Promise<{ leagueId: string; weeklyXp: number } | undefined> {
  const { rows } = await db.query<{ leagueId: string; weeklyXp: number }>(
    `SELECT league_id AS "leagueId", weekly_xp AS "weeklyXp" FROM league_members
     WHERE user_id = $1 AND week_start = $2`,
    [userId, weekStart],
  );
  return rows[0];
}

export async function readLeague(db: Queryable, userId: string, now: Date): Promise<League> {
  const weekStart = weekStartAt(now);
  const membership = await findMembership(db, userId, weekStart);
  const standings = membership ? await readStandings(db, [membership.leagueId]) : [];
  return {
    tier: standings[0]?.tier ?? (await findTier(db, userId, weekStart)),
    endsAt: leagueWeekAt(now).endsAt.toISOString(),
    members: standings.map(({ rank, displayName, weeklyXp, userId: memberId }) => ({
      rank,
      displayName,
      weeklyXp,
      isYou: memberId === userId,
    })),
  };
}
