import { DAYS_PER_FREEZE, MAX_FREEZES, type AchievementKey } from '@wordwren/core';

import { count } from './common';

const byKey: Record<AchievementKey, { title: string; goal: (threshold: number) => string }> = {
  firstCard: { title: 'First twig', goal: () => 'Save your first card' },
  collector: { title: 'Nest builder', goal: (cards) => `Save ${cards} cards` },
  reviewer: { title: 'Card flipper', goal: (cards) => `Review ${cards} cards` },
  longMemory: { title: 'Long memory', goal: (cards) => `Master ${cards} cards` },
  weekStreak: { title: 'Warming up', goal: (days) => `Keep a streak for ${days} days` },
  monthStreak: { title: 'On fire', goal: (days) => `Keep a streak for ${days} days` },
  highFlyer: { title: 'High flyer', goal: (xp) => `Earn ${xp} XP` },
  goldLeague: { title: 'Golden wings', goal: () => 'Compete in the Gold league' },
  talker: { title: 'Chatterbox', goal: (messages) => `Send the tutor ${messages} messages` },
  listener: { title: 'All ears', goal: (sets) => `Finish ${sets} listening sets` },
  reader: { title: 'Bookworm', goal: (stories) => `Finish ${stories} stories` },
  clearSpeaker: { title: 'Songbird', goal: (phrases) => `Pronounce ${phrases} phrases well` },
};

export const achievements = {
  title: 'Achievements',
  byKey,
  tally: (unlocked: number, total: number) => `${unlocked} of ${total} unlocked`,
  unlocked: 'Unlocked',
  progress: (progress: number, threshold: number) => `${progress} of ${threshold}`,
  outOfDate: 'These may be out of date. They update when Wordwren can be reached.',
  streak: {
    current: (days: number) => `${days}-day streak`,
    longest: (days: number) => `Longest: ${count(days, 'day', 'days')}`,
    freezes: (left: number) => `${left} of ${MAX_FREEZES} freezes`,
    aboutFreezes: `Every ${DAYS_PER_FREEZE} days of a streak earn a freeze, which covers one missed day.`,
  },
  guest: {
    title: 'Make every day count',
    message: 'Sign in to build a streak and collect achievements.',
  },
};
