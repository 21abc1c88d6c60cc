import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../local-date';
import { deriveStreak, streakSchema } from './streak';

/** How many distinct cards were reviewed on a day. */
export type ReviewDay = { date: LocalDate; cardsReviewed: number };

const xpDaySchema = z.object({ date: localDateSchema, xp: z.int() });
export type XpDay = z.infer<typeof xpDaySchema>;

/** The days that had XP. Reviews are listed apart because a device also counts them for itself. */
export const xpDaysSchema = z.object({
  reviewDays: z.array(xpDaySchema),
  practiceDays: z.array(xpDaySchema),
});
export type XpDays = z.infer<typeof xpDaysSchema>;

export const progressSchema = z.object({ todayXp: z.int(), streak: streakSchema });
export type Progress = z.infer<typeof progressSchema>;

export function deriveProgress({ reviewDays, practiceDays }: XpDays, today: LocalDate): Progress {
  const days = [...reviewDays, ...practiceDays];
  const dates = days.map(({ date }) => date);
  return {
    todayXp: days.filter(({ date }) => date === today).reduce((sum, { xp }) => sum + xp, 0),
    streak: deriveStreak(dates, today),
  };
}

/** Joins two partial counts of the same XP by taking the higher one for each day. */
export function mergeXpDays(first: XpDay[], second: XpDay[]): XpDay[] {
  const highest = new Map<LocalDate, number>();
  for (const { date, xp } of [...first, ...second]) {
    highest.set(date, Math.max(xp, highest.get(date) ?? 0));
  }
  return Array.from(highest, ([date, xp]) => ({ date, xp }));
}
