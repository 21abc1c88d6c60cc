import { randomUUID } from 'node:crypto';

import { FREE_MESSAGES_PER_DAY } from '@wordwren/core';
import { subWeeks } from 'date-fns';
import { expect, test } from 'vitest';

import { CALLER_LIMIT } from '@/server/src/accounts/limits';
import { inTransaction } from '@/server/src/database/pool';
import { exchange } from '@/services/sync/exchange';
import { startMockModelServer } from '@/test/support/mock-model-server';
import { replying } from '@/test/support/practice-server';
import { createDevice } from '@/test/support/test-device';

import { createDeployment, runJob } from './support/deployment';
import { startHalfDoneSync, storedWords } from './support/saved-words';

/** Both start at the same moment, on an empty database. */
async function startTwoServers(settings = {}) {
  const { db, startServer } = await createDeployment();
  await db.query('DROP SCHEMA public, pgboss CASCADE; CREATE SCHEMA public');
  return Promise.all([startServer(settings), startServer(settings)]);
}

/** Makes `calls` calls to each server, all at once, and counts the replies by their error code. */
async function countOutcomes(servers, calls: number, call) {
  const sent = servers.flatMap((server) => Array.from({ length: calls }, () => call(server)));
  const counts = {};
  for (const { body } of await Promise.all(sent)) {
    const outcome = body.error?.code ?? 'answered';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** A user with a phone, whose league has ended and is yet to be settled. */
async function addLastWeeksPlayer({ db, clock, progress, signUp }) {
  const { user } = await signUp();
  await db.query(
    `INSERT INTO devices (sign_in_id, user_id, platform, token, registered_at)
     SELECT id, user_id, 'ios', id, now() FROM sign_ins WHERE user_id = $1`,
    [user.id],
  );
  clock.set(subWeeks(new Date(), 1));
  await inTransaction(db, (tx) => progress.awardXp(tx, user, { source: 'story', id: user.id }));
}

async function countLeagueNotices({ db }) {
  return (await db.query(`SELECT FROM queued_notices WHERE notice->>'kind' = 'league'`)).rowCount;
}

test("two servers share a rate limit and the tutor's quota", async () => {
  const reply = { correction: null, text: '¡Hola!', newWords: [] };
  const model = await startMockModelServer(replying(reply).respond);
  const servers = await startTwoServers({ MODEL_SERVER_URL: model.url });
  const { token } = await servers[0].signUp();
  const { perMinute } = CALLER_LIMIT;

  const nonces = await countOutcomes(servers, perMinute, ({ guest }) =>
    guest.post('/auth/platform/nonce'),
  );
  const messages = await countOutcomes(servers, FREE_MESSAGES_PER_DAY, ({ guest }) =>
    guest
      .post('/tutor/messages')
      .auth(token, { type: 'bearer' })
      .send({ id: randomUUID(), conversationId: randomUUID(), scenario: 'cafe', text: 'Hola' }),
  );

  expect(nonces).toEqual({ answered: perMinute, rate_limited: perMinute });
  expect(messages).toEqual({
    answered: FREE_MESSAGES_PER_DAY,
    quota_exceeded: FREE_MESSAGES_PER_DAY,
  });
});

test('two servers settle a league once, and either can do the jobs alone', async () => {
  const [first, second] = await startTwoServers();
  await addLastWeeksPlayer(first);
  await Promise.all([runJob(first, 'settle-leagues'), runJob(second, 'settle-leagues')]);
  expect(await countLeagueNotices(first)).toBe(1);

  await first.stop();
  await addLastWeeksPlayer(second);
  await runJob(second, 'settle-leagues');
  expect(await countLeagueNotices(second)).toBe(2);
});

test('when a server is killed in the middle of a sync, the other stores it once', async () => {
  const [first, second] = await startTwoServers();
  const { account, device, outcome, release } = await startHalfDoneSync(first);

  await first.stop('SIGKILL');
  await release();
  expect(await outcome).toBeInstanceOf(Error);
  expect(await storedWords(second)).toEqual(['uno']);

  const otherDevice = await createDevice(second, account);
  await exchange(device.db, otherDevice.send);
  await otherDevice.sync();
  expect(await storedWords(second)).toEqual(['uno', 'dos']);
  expect(await otherDevice.contents()).toEqual(await device.contents());
});
