/** From the lowest to the highest. */
export const LEAGUE_TIERS = ['bronze', 'silver', 'gold', 'diamond'] as const;
export const LEAGUE_SIZE = 30;

const PROMOTION_PLACES = 7;
const DEMOTION_PLACES = 5;
const DAYS_PER_WEEK = 7;

export type LeagueTier = (typeof LEAGUE_TIERS)[number];
export type LeagueOutcome = 'promoted' | 'stayed' | 'demoted';
export type LeagueGroup = { tier: LeagueTier; size: number };
type LeagueWeek = { startsAt: Date; endsAt: Date };

const TIER_STEPS: Record<LeagueOutcome, number> = { promoted: 1, stayed: 0, demoted: -1 };

/** Weeks turn on Monday at 00:00 UTC, for everyone at once. */
export function leagueWeekAt(moment: Date): LeagueWeek {
  const daysSinceMonday = (moment.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const monday = moment.getUTCDate() - daysSinceMonday;
  const startOf = (dayOfMonth: number) =>
    new Date(Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth(), dayOfMonth));
  return { startsAt: startOf(monday), endsAt: startOf(monday + DAYS_PER_WEEK) };
}

export function tierAfter(tier: LeagueTier, outcome: LeagueOutcome): LeagueTier {
  return LEAGUE_TIERS[LEAGUE_TIERS.indexOf(tier) + TIER_STEPS[outcome]] ?? tier;
}

/** How many of a group go up and how many go down. Nobody moves past the ends of the ladder. */
export function leagueZones({ tier, size }: LeagueGroup): { promoted: number; demoted: number } {
  const top = Math.min(PROMOTION_PLACES, size);
  const bottom = Math.min(DEMOTION_PLACES, size - top);
  return {
    promoted: tierAfter(tier, 'promoted') === tier ? 0 : top,
    demoted: tierAfter(tier, 'demoted') === tier ? 0 : bottom,
  };
}

/** What ending the week at `rank`, counted from 1, means. */
export function leagueOutcome(group: LeagueGroup, rank: number): LeagueOutcome {
  const { promoted, demoted } = leagueZones(group);
  if (rank <= promoted) return 'promoted';
  return rank > group.size - demoted ? 'demoted' : 'stayed';
}
