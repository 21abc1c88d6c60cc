import { expect, test } from 'vitest';

import { xpForDay } from './xp';

test.each([
  ['review', 0, 0],
  ['review', 14, 14],
  ['review', 100, 100],
  ['review', 405, 100],
  ['tutor', 1, 2],
  ['tutor', 20, 40],
  ['tutor', 21, 40],
  ['listening', 1, 10],
  ['listening', 30, 300],
  ['story', 1, 15],
  ['story', 30, 450],
  ['pronunciation', 1, 5],
  ['pronunciation', 30, 150],
] as const)('%s, %i times in a day, pays %i XP', (source, activities, xp) => {
  expect(xpForDay(source, activities)).toBe(xp);
});
