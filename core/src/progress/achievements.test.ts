import { expect, test } from 'vitest';

import {
  ACHIEVEMENT_KEYS,
  achievementProgress,
  ACHIEVEMENTS,
  earnedAchievements,
  type Feats,
} from './achievements';

const NO_FEATS = Object.fromEntries(
  Object.values(ACHIEVEMENTS).map(({ feat }) => [feat, 0]),
) as Feats;

test('a new user has earned nothing', () => {
  expect(earnedAchievements(NO_FEATS)).toEqual([]);
});

test.each(ACHIEVEMENT_KEYS)('%s is earned at its threshold and not before', (key) => {
  const { feat, threshold } = ACHIEVEMENTS[key];
  expect(earnedAchievements({ ...NO_FEATS, [feat]: threshold - 1 })).not.toContain(key);
  expect(earnedAchievements({ ...NO_FEATS, [feat]: threshold })).toContain(key);
});

test('progress stops at the threshold', () => {
  const feats = { ...NO_FEATS, longestStreak: 12 };
  expect(achievementProgress('weekStreak', feats)).toBe(7);
  expect(achievementProgress('monthStreak', feats)).toBe(12);
});
