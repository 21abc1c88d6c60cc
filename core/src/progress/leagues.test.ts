import { expect, test } from 'vitest';

import { leagueOutcome, leagueWeekAt, leagueZones, tierAfter } from './leagues';

test.each([
  ['2027-06-07T00:00:00.000Z', '2027-06-07', '2027-06-14'],
  ['2027-06-13T23:59:59.999Z', '2027-06-07', '2027-06-14'],
  ['2027-06-14T08:00:00+09:00', '2027-06-07', '2027-06-14'],
  ['2027-06-13T20:00:00-04:00', '2027-06-14', '2027-06-21'],
  ['2027-01-01T12:00:00Z', '2026-12-28', '2027-01-04'],
])('%s is in the week from %s to %s', (moment, start, end) => {
  expect(leagueWeekAt(new Date(moment))).toEqual({
    startsAt: new Date(start),
    endsAt: new Date(end),
  });
});

test.each([
  [1, 1, 0],
  [7, 7, 0],
  [8, 7, 1],
  [11, 7, 4],
  [12, 7, 5],
  [30, 7, 5],
])('in a group of %i, %i go up and %i go down', (size, promoted, demoted) => {
  expect(leagueZones({ tier: 'silver', size })).toEqual({ promoted, demoted });
});

test.each([
  ['silver', 7, 'promoted', 'gold'],
  ['silver', 8, 'stayed', 'silver'],
  ['silver', 25, 'stayed', 'silver'],
  ['silver', 26, 'demoted', 'bronze'],
  ['bronze', 1, 'promoted', 'silver'],
  ['bronze', 30, 'stayed', 'bronze'],
  ['gold', 1, 'promoted', 'diamond'],
  ['diamond', 1, 'stayed', 'diamond'],
  ['diamond', 30, 'demoted', 'gold'],
] as const)('in %s, rank %i of 30 has %s and plays next in %s', (tier, rank, outcome, next) => {
  expect(leagueOutcome({ tier, size: 30 }, rank)).toBe(outcome);
  expect(tierAfter(tier, outcome)).toBe(next);
});
