import type { XpSource } from './xp';

/** What a user has done so far. Each source of XP counts its activities. */
export type Feats = Record<
  XpSource | 'cardsSaved' | 'cardsMastered' | 'longestStreak' | 'totalXp' | 'tiersClimbed',
  number
>;

/** In the order shown. Keys are stored, so they never change. */
export const ACHIEVEMENTS = {
  firstCard: { feat: 'cardsSaved', threshold: 1 },
  collector: { feat: 'cardsSaved', threshold: 100 },
  reviewer: { feat: 'review', threshold: 100 },
  longMemory: { feat: 'cardsMastered', threshold: 25 },
  weekStreak: { feat: 'longestStreak', threshold: 7 },
  monthStreak: { feat: 'longestStreak', threshold: 30 },
  highFlyer: { feat: 'totalXp', threshold: 1000 },
  goldLeague: { feat: 'tiersClimbed', threshold: 2 },
  talker: { feat: 'tutor', threshold: 25 },
  listener: { feat: 'listening', threshold: 10 },
  reader: { feat: 'story', threshold: 3 },
  clearSpeaker: { feat: 'pronunciation', threshold: 10 },
} satisfies Record<string, { feat: keyof Feats; threshold: number }>;

export type AchievementKey = keyof typeof ACHIEVEMENTS;

export const ACHIEVEMENT_KEYS = Object.keys(ACHIEVEMENTS) as AchievementKey[];

export function highestThreshold(feat: keyof Feats): number {
  const relevant = Object.values(ACHIEVEMENTS).filter((achievement) => achievement.feat === feat);
  return Math.max(...relevant.map(({ threshold }) => threshold));
}

/** How far the user has come, up to the threshold. */
export function achievementProgress(key: AchievementKey, feats: Feats): number {
  const { feat, threshold } = ACHIEVEMENTS[key];
  return Math.min(feats[feat], threshold);
}

export function earnedAchievements(feats: Feats): AchievementKey[] {
  return ACHIEVEMENT_KEYS.filter(
    (key) => achievementProgress(key, feats) === ACHIEVEMENTS[key].threshold,
  );
}
