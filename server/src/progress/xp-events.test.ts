import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startProgressServer, type ProgressServer } from '@/test/support/progress-server';

import { inTransaction } from '../database/pool';

const MONDAY = '2027-06-07';
const TUESDAY = '2027-06-08';
const WEDNESDAY = '2027-06-09';
const THURSDAY = '2027-06-10';
const SUNDAY = '2027-06-13';

let server: ProgressServer;
let learner;

async function signUpLastMonth(profile = {}) {
  server.clock.set('2027-05-01T00:00Z');
  const caller = await server.signUp(profile);
  server.clock.set(`${WEDNESDAY}T09:00Z`);
  return caller;
}

const readProgress = (caller = learner) => server.read(caller, '/progress');
const leagueXp = (caller = learner) => server.leagueXp(caller);

beforeAll(async () => void (server = await startProgressServer()));
beforeEach(async () => void (learner = await signUpLastMonth()));
afterAll(() => server.close());

test.each(['/progress', '/league', '/achievements'])('%s needs a token', async (path) => {
  expect((await server.guest.get(path)).status).toBe(401);
});

describe('practice', () => {
  test('each source pays its rate, for the day and for the league', async () => {
    expect(await server.practise(learner, 'tutor')).toBe(2);
    expect(await server.practise(learner, 'listening')).toBe(10);
    expect(await server.practise(learner, 'story')).toBe(15);
    expect(await server.practise(learner, 'pronunciation')).toBe(5);

    expect(await readProgress()).toEqual({
      todayXp: 32,
      streak: { current: 1, longest: 1, lastActiveDate: WEDNESDAY, freezesLeft: 0 },
      reviewDays: [],
      practiceDays: [{ date: WEDNESDAY, xp: 32 }],
    });
    expect(await leagueXp()).toBe(32);
  });

  test('an activity pays once, however often it is retried', async () => {
    const retry = () => server.practise(learner, 'story', 'the-same-story');
    expect(await Promise.all([retry(), retry(), retry()])).toEqual([15, 15, 15]);
    server.clock.set(`${THURSDAY}T09:00Z`);
    await retry();

    expect((await readProgress()).practiceDays).toEqual([{ date: WEDNESDAY, xp: 15 }]);
    expect(await leagueXp()).toBe(15);
  });

  test('tutor messages sent at once stay within the cap, which lifts at local midnight', async () => {
    const inTokyo = await signUpLastMonth({ timezone: 'Asia/Tokyo' });
    await Promise.all(Array.from({ length: 25 }, () => server.practise(inTokyo, 'tutor')));
    expect((await readProgress(inTokyo)).todayXp).toBe(40);

    server.clock.set(`${WEDNESDAY}T23:59+09:00`);
    expect(await server.practise(inTokyo, 'tutor')).toBe(0);
    server.clock.set(`${THURSDAY}T00:00+09:00`);
    expect(await server.practise(inTokyo, 'tutor')).toBe(2);
    expect(await readProgress(inTokyo)).toMatchObject({ todayXp: 2, streak: { current: 2 } });
  });

  test('XP keeps its date when the user changes time zone', async () => {
    await server.practise(learner, 'listening');
    await server.db.query(`UPDATE users SET timezone = 'Pacific/Honolulu' WHERE id = $1`, [
      learner.user.id,
    ]);
    expect(await readProgress()).toMatchObject({
      practiceDays: [{ date: WEDNESDAY }],
      streak: { current: 1 },
    });
  });

  test('a transaction that fails pays nothing', async () => {
    const failing = inTransaction(server.db, async (tx) => {
      await server.progress.awardXp(tx, learner.user, { source: 'story', id: 'lost' });
      throw new Error('later step');
    });
    await expect(failing).rejects.toThrow('later step');
    expect((await readProgress()).todayXp).toBe(0);
    expect(await leagueXp()).toBeNull();
  });
});

describe('reviews', () => {
  test('a day pays at most 100, however many syncs report it', async () => {
    await server.review(learner, { [WEDNESDAY]: 70 });
    await server.review(learner, { [WEDNESDAY]: 140 });
    expect((await readProgress()).todayXp).toBe(100);
    expect(await leagueXp()).toBe(100);
  });

  test('an undo withdraws its XP, and the last one the streak day and the league place', async () => {
    await server.review(learner, { [WEDNESDAY]: 2 });
    await server.review(learner, { [WEDNESDAY]: 1 });
    expect(await leagueXp()).toBe(1);

    await server.review(learner, { [WEDNESDAY]: 0 });
    expect(await readProgress()).toMatchObject({ todayXp: 0, streak: { current: 0 } });
    expect(await leagueXp()).toBeNull();
  });

  test('a late sync repairs the streak, and counts for its own week only', async () => {
    await server.review(learner, { '2027-06-05': 1, [WEDNESDAY]: 1 });
    expect((await readProgress()).streak.current).toBe(1);

    await server.review(learner, { '2027-06-06': 50, [MONDAY]: 3, [TUESDAY]: 4 });
    expect((await readProgress()).streak.current).toBe(5);
    expect(await leagueXp()).toBe(8);
  });
});

describe('a wrong calendar', () => {
  test('earns no league XP for dates outside the week so far', async () => {
    await server.review(learner, { '2026-06-09': 100, [THURSDAY]: 100, '9999-12-31': 100 });
    expect(await leagueXp()).toBeNull();
  });

  test('earns none for the days before the account was made', async () => {
    const newcomer = await server.signUp();
    await server.review(newcomer, { [MONDAY]: 100, [TUESDAY]: 100, [WEDNESDAY]: 5 });
    expect(await leagueXp(newcomer)).toBe(5);
  });

  test('cannot bank XP for a day that has yet to come', async () => {
    await server.review(learner, { [SUNDAY]: 60 });
    server.clock.set(`${SUNDAY}T09:00Z`);
    await server.review(learner, { [SUNDAY]: 63 });
    expect(await leagueXp()).toBe(3);
  });

  test('is told apart from a traveller whose device is already in tomorrow', async () => {
    server.clock.set(`${WEDNESDAY}T22:00Z`);
    await server.review(learner, { [THURSDAY]: 6 });
    expect(await leagueXp()).toBe(6);
  });
});

test('a local day that spans two weeks counts each review in one of them', async () => {
  const inNewYork = await signUpLastMonth({ timezone: 'America/New_York' });
  server.clock.set(`${SUNDAY}T19:00-04:00`);
  await server.review(inNewYork, { [SUNDAY]: 30 });
  expect(await leagueXp(inNewYork)).toBe(30);

  server.clock.set(`${SUNDAY}T21:00-04:00`);
  await server.review(inNewYork, { [SUNDAY]: 0 });
  await server.review(inNewYork, { [SUNDAY]: 34 });
  expect(await leagueXp(inNewYork)).toBe(4);
});
