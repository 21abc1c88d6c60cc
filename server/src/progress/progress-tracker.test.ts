import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { findCard } from '@/db/card-list';
import { deleteDeck } from '@/db/decks';
import { gradeCard, undoGrade } from '@/db/grades';
import { DAY_MS } from '@/test/support/durations';
import { startProgressServer, type ProgressServer } from '@/test/support/progress-server';
import { createStudyingDevice } from '@/test/support/studying-device';
import { createDevice } from '@/test/support/test-device';

let server: ProgressServer;
let learner;
let phone;

beforeAll(async () => void (server = await startProgressServer()));
beforeEach(async () => {
  server.clock.set('2027-06-09T09:00Z');
  learner = await server.signUp({ timezone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  phone = await createStudyingDevice(server, learner);
});
afterAll(() => server.close());

async function readXp() {
  const { todayXp } = await server.read(learner, '/progress');
  return { today: todayXp, league: await server.leagueXp(learner) };
}

test('a card that two offline devices both grade pays 1 XP', async () => {
  const [card] = await phone.save(1);
  const tablet = await createDevice(server, learner);
  await tablet.sync();

  await gradeCard(phone.db, card, 'again');
  await gradeCard(tablet.db, card, 'good');
  await Promise.all([phone.sync(), tablet.sync()]);
  expect(await readXp()).toEqual({ today: 1, league: 1 });
});

test('two devices cannot pass the daily cap between them', async () => {
  const tablet = await createStudyingDevice(server, learner);
  await Promise.all([phone.study(60), tablet.study(60)]);
  expect(await readXp()).toEqual({ today: 100, league: 100 });
});

test('undoing a synced grade withdraws its XP', async () => {
  const gradings = await phone.study(20);
  await undoGrade(phone.db, gradings.at(-1));
  await phone.sync();
  expect(await readXp()).toEqual({ today: 19, league: 19 });
});

test('deleting a deck keeps its XP, and the achievement that its card unlocked', async () => {
  await phone.study(2);
  await deleteDeck(phone.db, phone.deck.id);
  await phone.sync();

  expect(await readXp()).toEqual({ today: 2, league: 2 });
  expect(await server.achievementsOf(learner)).toMatchObject({
    firstCard: { progress: 1, unlockedAt: '2027-06-09T09:00:00.000Z' },
    collector: { progress: 0 },
  });
});

test('a card counts as mastered from an interval of 21 days', async () => {
  const [{ id }] = await phone.save(1);
  for (const mastered of [0, 0, 0, 1]) {
    await gradeCard(phone.db, await findCard(phone.db, id), 'easy');
    await phone.sync();
    expect((await server.achievementsOf(learner)).longMemory.progress).toBe(mastered);
  }
});

test('winding the calendar on to review again adds no league XP', async () => {
  for (const daysAhead of [0, 2, 3, 365]) {
    phone.clock.errorMs = daysAhead * DAY_MS;
    await phone.study(3);
  }
  expect(await readXp()).toEqual({ today: 3, league: 3 });
});
