import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addLocalDays } from '../local-date';
import { deriveStreak } from './streak';

const TODAY = '2027-03-30';
const WEEK = 'xxxxxxx';

/** One letter a day, ending today: `x` had XP and `.` had none. */
function datesOf(calendar: string) {
  return [...calendar].flatMap((day, index) =>
    day === 'x' ? [addLocalDays(TODAY, index + 1 - calendar.length)] : [],
  );
}

test.each([
  ['no XP yet', '.', 0, 0, 0],
  ['the first XP starts it', 'x', 1, 1, 0],
  ['today is not missed until it ends', 'xxxx.', 4, 4, 0],
  ['a missed day resets it', 'xxxx..', 0, 4, 0],
  ['it starts again after a reset', 'xxxx.x', 1, 4, 0],
  ['six days earn no freeze', 'xxxxxx', 6, 6, 0],
  ['the 7th day earns a freeze', WEEK, 7, 7, 1],
  ['the 14th day earns another', WEEK.repeat(2), 14, 14, 2],
  ['two freezes are the most', WEEK.repeat(3), 21, 21, 2],
  ['an unfinished today spends no freeze', `${WEEK}.`, 7, 7, 1],
  ['a missed day spends a freeze and adds no length', `${WEEK}.x`, 8, 8, 0],
  ['two freezes cover two days', `${WEEK.repeat(2)}..x`, 15, 15, 0],
  ['one freeze does not cover two days', `${WEEK}...`, 0, 7, 0],
  ['a frozen day brings the next freeze no nearer', `${WEEK}.xxxxxx`, 13, 13, 0],
  ['a spent freeze is earned again', `${WEEK}.${WEEK}`, 14, 14, 1],
  ['a new streak earns its own freeze', `xxx.${WEEK}`, 7, 7, 1],
])('%s', (_title, calendar, current, longest, freezesLeft) => {
  expect(deriveStreak(datesOf(calendar), TODAY)).toMatchObject({ current, longest, freezesLeft });
});

test('a day that is reported late repairs the streak', () => {
  const dates = datesOf('xxx.x');
  expect(deriveStreak(dates, TODAY).current).toBe(1);
  expect(deriveStreak([...dates, '2027-03-29'], TODAY).current).toBe(5);
});

test('living a date twice costs nothing', () => {
  const dates = datesOf(WEEK);
  const backOverTheDateLine = deriveStreak([...dates, '2027-03-29'], '2027-03-29');
  expect(backOverTheDateLine).toEqual(deriveStreak(dates, TODAY));
});

test('a day from a calendar that was a year fast neither breaks nor lengthens it', () => {
  expect(deriveStreak([...datesOf('xxx'), '2028-03-30'], TODAY)).toMatchObject({
    current: 3,
    lastActiveDate: TODAY,
  });
});

test('the order and repetition of the dates do not matter', () => {
  const calendars = fc.string({ unit: fc.constantFrom(...'xxxxx.'), maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(calendars, (calendar) => {
      const dates = datesOf(calendar);
      const muddled = [...dates.toReversed(), ...dates];
      expect(deriveStreak(muddled, TODAY)).toEqual(deriveStreak(dates, TODAY));
    }),
    { seed: 7 },
  );
});
