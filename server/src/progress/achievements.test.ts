import { addLocalDays } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startProgressServer, type ProgressServer } from '@/test/support/progress-server';

const TODAY = '2027-06-09';
const NOW = `${TODAY}T09:00:00.000Z`;

let server: ProgressServer;
let learner;

beforeAll(async () => void (server = await startProgressServer()));
beforeEach(async () => {
  server.clock.set(NOW);
  server.notices.length = 0;
  learner = await server.signUp();
});
afterAll(() => server.close());

const readAchievements = () => server.achievementsOf(learner);
const announced = () => server.notices.map(({ achievement }) => achievement);

test('a new user has twelve, all locked', async () => {
  expect(Object.values(await readAchievements())).toMatchObject(
    Array(12).fill({ progress: 0, unlockedAt: null }),
  );
});

test('each shows its progress', async () => {
  await server.review(learner, { '2027-06-08': 30, [TODAY]: 12 });
  for (const source of ['tutor', 'tutor', 'listening', 'story', 'pronunciation'] as const) {
    await server.practise(learner, source);
  }
  expect(await readAchievements()).toMatchObject({
    reviewer: { progress: 42, threshold: 100 },
    weekStreak: { progress: 2, threshold: 7 },
    highFlyer: { progress: 76 },
    talker: { progress: 2 },
    listener: { progress: 1 },
    reader: { progress: 1 },
    clearSpeaker: { progress: 1 },
  });
  expect(announced()).toEqual([]);
});

test('one unlocks and is announced once, and an undo does not lock it again', async () => {
  await server.review(learner, { [TODAY]: 100 });
  server.clock.advance(60_000);
  await server.review(learner, { [TODAY]: 99 });
  expect((await readAchievements()).reviewer).toMatchObject({ progress: 100, unlockedAt: NOW });

  await server.review(learner, { [TODAY]: 100 });
  expect(server.notices).toEqual([
    { kind: 'achievement', userId: learner.user.id, achievement: 'reviewer' },
  ]);
});

test('a week reviewed offline unlocks its streak when it is synced', async () => {
  const week = Array.from({ length: 7 }, (_, day) => [addLocalDays(TODAY, -day), 1]);
  await server.review(learner, Object.fromEntries(week));
  expect(announced()).toEqual(['weekStreak']);
});

test('two promotions reach the Gold league', async () => {
  for (const monday of ['2027-07-05', '2027-07-12', '2027-07-19']) {
    expect(announced()).toEqual([]);
    server.clock.set(monday);
    await server.practise(learner, 'tutor');
  }
  expect(announced()).toEqual(['goldLeague']);
});
