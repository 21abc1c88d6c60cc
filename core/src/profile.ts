import { z } from 'zod';

import { languageSchema } from './languages';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export const DAILY_GOALS = [10, 20, 50] as const;

export type Level = (typeof LEVELS)[number];

function isTimeZoneName(name: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** What a user chooses about themselves. It is flat because it syncs field by field. */
export const profileSchema = z.object({
  nativeLang: languageSchema,
  targetLang: languageSchema,
  level: z.enum(LEVELS),
  dailyGoalXp: z.literal(DAILY_GOALS),
  timezone: z.string().max(64).refine(isTimeZoneName, 'is not an IANA time zone'),
  notifyStreak: z.boolean(),
  notifyWordOfDay: z.boolean(),
  notifyAchievements: z.boolean(),
  notifyLeagues: z.boolean(),
  notifyFavoriteDecks: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileLanguages = Pick<Profile, 'nativeLang' | 'targetLang'>;

export const DEFAULT_PROFILE: Profile = {
  nativeLang: 'en',
  targetLang: 'es',
  level: 'A1',
  dailyGoalXp: 20,
  timezone: 'UTC',
  notifyStreak: true,
  notifyWordOfDay: true,
  notifyAchievements: true,
  notifyLeagues: true,
  notifyFavoriteDecks: true,
  reminderTime: '19:00',
};

/** A phone may not know the time zone that another device chose. */
export const receivedProfileSchema = profileSchema.extend({ timezone: z.string() });

export const userSchema = receivedProfileSchema.extend({
  id: z.uuid(),
  /** Null when a platform sign-in gave no address that the account could own. */
  email: z.string().nullable(),
  isPro: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type User = z.infer<typeof userSchema>;
