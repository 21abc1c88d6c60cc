import { expect, test } from 'vitest';

import { deriveProgress, mergeXpDays } from './xp-days';

const june = (day: number, xp: number) => ({ date: `2027-06-${day}`, xp });

test('reviews and practice add up to today’s XP, and either keeps the streak', () => {
  const days = {
    reviewDays: [june(10, 1), june(12, 8)],
    practiceDays: [june(11, 2), june(12, 10)],
  };
  expect(deriveProgress(days, '2027-06-12')).toMatchObject({ todayXp: 18, streak: { current: 3 } });
  expect(deriveProgress(days, '2027-06-13')).toMatchObject({ todayXp: 0, streak: { current: 3 } });
});

test('two counts of one day are never added', () => {
  expect(mergeXpDays([june(10, 5), june(11, 9)], [june(11, 4), june(12, 1)])).toEqual([
    june(10, 5),
    june(11, 9),
    june(12, 1),
  ]);
});
