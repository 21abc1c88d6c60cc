import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { readSyncStatus } from '@/db/sync-state';
import { createWorld, NETWORK_STEPS, USER_STEPS } from '@/test/support/sync-steps';
import { createDevice } from '@/test/support/test-device';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 20);
const TIMEOUT_MS = HISTORIES * 10_000;
const STEPS = { ...USER_STEPS, ...NETWORK_STEPS };
const COMMON_STEPS = ['save', 'actOnCard', 'allActOnOneCard', 'sync'];

/** Three decks and five cards that every device has, so that conflicts start at once. */
const OPENING = [
  ...[...Array(3).fill('createDeck'), ...Array(5).fill('save')].map((name) => [0, name]),
  ...[0, 1, 2].map((device) => [device, 'sync']),
].map(([device, name], index) => ({ device, name, choices: [index], pauseMs: 1 }));

const histories = fc.array(
  fc.record({
    device: fc.nat(2),
    name: fc.constantFrom(...Object.keys(STEPS), ...COMMON_STEPS, ...COMMON_STEPS),
    choices: fc.array(fc.nat(999), { minLength: 12, maxLength: 12 }),
    pauseMs: fc.constantFrom(0, 1, 1000, 3_600_000),
  }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

let server;

beforeAll(async () => {
  server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
});
afterAll(() => server.close());

function expectNothingLostOrRevived(world, { cards, reviewLogs }) {
  const gradings = [...world.gradings.values()].flat();
  expect(new Set(reviewLogs)).toEqual(new Set(gradings.map(({ log }) => log)));

  for (const id of world.saved) {
    const isKept = cards.some((card) => card.id === id);
    if (world.deleted.has(id)) expect(isKept).toBe(false);
    else if (!world.deletedWithDeck.has(id)) expect(isKept).toBe(true);
    else if (!world.moved.has(id)) expect(isKept).toBe(false);
  }

  for (const { id, intervalDays, easeFactor, dueAt } of cards) {
    const results = gradings.map(({ after }) => after).filter((after) => after.id === id);
    if (results.length === 0) expect(intervalDays).toBe(0);
    else
      expect(results).toContainEqual(expect.objectContaining({ intervalDays, easeFactor, dueAt }));
  }
}

function pickerFrom(choices: number[]) {
  let used = 0;
  return (items) => items[choices[used++ % choices.length] % items.length];
}

async function expectConvergence(history) {
  server.clock.set('2027-06-10T08:00Z');
  const { user } = await server.signUp();
  const [observer, newcomer, ...devices] = await Promise.all(
    Array.from({ length: 5 }, async () => createDevice(server, await server.signIn(user))),
  );
  const world = createWorld(devices, server.clock);

  for (const step of [...OPENING, ...history]) {
    const device = devices[step.device];
    server.clock.advance(step.pauseMs);
    await STEPS[step.name]({ world, device, pick: pickerFrom(step.choices) });
    // A later write could repair a wrong row unnoticed, so every whole sync is checked.
    if (step.name === 'sync') {
      await observer.sync();
      expect(await device.contents()).toEqual(await observer.contents());
    }
  }

  const everyone = [...devices, observer, newcomer];
  for (const device of [...devices.toReversed(), ...everyone]) await device.sync();
  const contents = await newcomer.contents();
  expectNothingLostOrRevived(world, contents);
  for (const device of everyone) {
    expect(await device.contents()).toEqual(contents);
    expect(await readSyncStatus(device.db)).toMatchObject({ unsynced: 0 });
    await device.db.close();
  }
}

test(
  'three devices end identical, with no log lost and no deleted card back',
  { timeout: TIMEOUT_MS },
  () =>
    fc.assert(fc.asyncProperty(histories, expectConvergence), {
      seed: 1,
      unbiased: true,
      numRuns: HISTORIES,
    }),
);
