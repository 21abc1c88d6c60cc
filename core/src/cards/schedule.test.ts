import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cardStatus, GRADES, NEW_SCHEDULE, nextSchedule } from './schedule';

function gradeInTurn(grades) {
  let schedule = NEW_SCHEDULE;
  return grades.map((grade) => (schedule = nextSchedule(schedule, grade)));
}

test.each([
  [Array(7).fill('good'), [1, 3, 8, 20, 50, 125, 313]],
  [Array(4).fill('easy'), [1, 4, 14, 53]],
  [Array(9).fill('hard'), Array(9).fill(1)],
  [
    ['again', 'good', 'easy', 'good', 'good'],
    [1, 1, 4, 10, 25],
  ],
])('a new card graded %j gets intervals %j', (grades, intervals) => {
  expect(gradeInTurn(grades).map((step) => step.intervalDays)).toEqual(intervals);
});

test('status follows from the schedule', () => {
  expect(cardStatus(NEW_SCHEDULE)).toBe('new');
  expect(gradeInTurn([...Array(5).fill('good'), 'again']).map((step) => step.status)).toEqual([
    'learning',
    'review',
    'review',
    'review',
    'mastered',
    'learning',
  ]);
});

test('ease stops at 1.3', () => {
  expect(gradeInTurn(Array(9).fill('hard')).at(-1).easeFactor).toBe(1.3);
});

test('each grade of a card at interval 10', () => {
  const card = { easeFactor: 2.5, intervalDays: 10, repetitions: 3, lapses: 0 };
  expect(GRADES.map((grade) => nextSchedule(card, grade))).toEqual([
    { easeFactor: 2.3, intervalDays: 1, repetitions: 0, lapses: 1, status: 'learning' },
    { easeFactor: 2.35, intervalDays: 12, repetitions: 3, lapses: 0, status: 'review' },
    { easeFactor: 2.5, intervalDays: 25, repetitions: 4, lapses: 0, status: 'mastered' },
    { easeFactor: 2.65, intervalDays: 33, repetitions: 4, lapses: 0, status: 'mastered' },
  ]);
});

test('in any reachable state, a better grade never gives a shorter interval', () => {
  const histories = fc.array(fc.constantFrom(...GRADES), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(histories, (grades) => {
      for (const state of [NEW_SCHEDULE, ...gradeInTurn(grades)]) {
        const days = [1, ...GRADES.map((grade) => nextSchedule(state, grade).intervalDays), 36_500];
        expect(days).toEqual(days.toSorted((a, b) => a - b));
      }
    }),
    { seed: 1, numRuns: 200, examples: [[Array(20).fill('easy')]] },
  );
});
