import { z } from 'zod';

import { daysBetween, localDateSchema, type LocalDate } from '../local-date';

export const DAYS_PER_FREEZE = 7;
export const MAX_FREEZES = 2;

// Days are numbered from today. A traveller going west may already have lived tomorrow.
const TODAY = 0;
const TOMORROW = 1;

export const streakSchema = z.object({
  current: z.int(),
  longest: z.int(),
  lastActiveDate: localDateSchema.nullable(),
  freezesLeft: z.int(),
});
type Streak = z.infer<typeof streakSchema>;

function afterActiveDay(streak: Streak, date: LocalDate): Streak {
  const current = streak.current + 1;
  const freezesEarned = current % DAYS_PER_FREEZE === 0 ? 1 : 0;
  return {
    current,
    longest: Math.max(streak.longest, current),
    lastActiveDate: date,
    freezesLeft: Math.min(streak.freezesLeft + freezesEarned, MAX_FREEZES),
  };
}

/** Misses every day between the two, apart from today, which is not missed until it ends. */
function afterGap(streak: Streak, lastActiveDay: number, nextDay: number): Streak {
  const missed = Math.max(Math.min(nextDay, TODAY) - lastActiveDay - 1, 0);
  if (missed > streak.freezesLeft) return { ...streak, current: 0, freezesLeft: 0 };
  return { ...streak, freezesLeft: streak.freezesLeft - missed };
}

/** The streak is never stored, so a day that is reported late repairs it. */
export function deriveStreak(datesWithXp: LocalDate[], today: LocalDate): Streak {
  let streak: Streak = { current: 0, longest: 0, lastActiveDate: null, freezesLeft: 0 };
  let lastActiveDay = -Infinity;

  for (const date of [...new Set(datesWithXp)].sort()) {
    const day = daysBetween(today, date);
    if (day > TOMORROW) break;
    streak = afterActiveDay(afterGap(streak, lastActiveDay, day), date);
    lastActiveDay = day;
  }
  return afterGap(streak, lastActiveDay, TODAY);
}
