import { z } from 'zod';

import { nothing, type Contract } from '../contract';
import { ACHIEVEMENT_KEYS } from './achievements';
import { LEAGUE_TIERS } from './leagues';
import { progressSchema, xpDaysSchema } from './xp-days';

/** `todayXp` and `streak` are as of today in the account's time zone. */
export const progressContract = {
  method: 'get',
  path: '/progress',
  access: 'user',
  input: nothing,
  reply: progressSchema.extend(xpDaysSchema.shape),
} satisfies Contract;

const leagueMemberSchema = z.object({
  rank: z.int(),
  displayName: z.string(),
  weeklyXp: z.int(),
  isYou: z.boolean(),
});
export type LeagueMember = z.infer<typeof leagueMemberSchema>;

const leagueSchema = z.object({
  tier: z.enum(LEAGUE_TIERS),
  endsAt: z.iso.datetime(),
  /** By rank. Empty until the user's first XP of the week. */
  members: z.array(leagueMemberSchema),
});
export type League = z.infer<typeof leagueSchema>;

export const leagueContract = {
  method: 'get',
  path: '/league',
  access: 'user',
  input: nothing,
  reply: leagueSchema,
} satisfies Contract;

const achievementSchema = z.object({
  key: z.enum(ACHIEVEMENT_KEYS),
  threshold: z.int(),
  progress: z.int(),
  unlockedAt: z.iso.datetime().nullable(),
});
export type Achievement = z.infer<typeof achievementSchema>;

export const achievementsContract = {
  method: 'get',
  path: '/achievements',
  access: 'user',
  input: nothing,
  reply: z.object({ achievements: z.array(achievementSchema) }),
} satisfies Contract;
