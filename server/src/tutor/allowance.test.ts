import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { replying, startPracticeServer, xpOf } from '@/test/support/practice-server';

import { reserveFreeMessage } from './allowance';

const REPLY = { correction: null, text: '¡Hola!', newWords: [] };
const PATIENTLY = { timeout: 30_000 };

const server = await startPracticeServer(REPLY);
const conversationId = randomUUID();

function send({ http }, id = randomUUID()) {
  return http.post('/tutor/messages').send({ id, conversationId, scenario: 'cafe', text: 'Hola' });
}

/** Sends them all at once, and counts the replies. */
async function answeredOf(learner, messages) {
  const replies = await Promise.all(Array.from({ length: messages }, () => send(learner)));
  const refusals = replies.filter(({ ok }) => !ok);
  for (const { status, body } of refusals)
    expect([status, body.error.code]).toEqual([429, 'quota_exceeded']);
  return messages - refusals.length;
}

async function answeredAt(moment, timezone, learner) {
  server.clock.set(moment);
  await server.db.query('UPDATE users SET timezone = $2 WHERE id = $1', [
    learner.user.id,
    timezone,
  ]);
  return answeredOf(learner, 6);
}

const messagesLeft = async ({ http }) => (await http.get('/practice')).body.freeMessagesLeft;

test('20 messages sent at once by a free user give exactly 5 replies', async () => {
  const requests = await server.setModel(replying(REPLY));
  const learner = await server.signUp();

  expect(await answeredOf(learner, 20)).toBe(5);
  expect(requests).toHaveLength(5);
  expect(await xpOf(learner)).toBe(10);
});

test('a Pro user has no limit, and earns at most 40 XP a day', async () => {
  const learner = await server.signUp({ isPro: true });
  expect(await answeredOf(learner, 25)).toBe(25);
  expect(await xpOf(learner)).toBe(40);
});

test('the fifth message can be retried after the limit is reached', async () => {
  const learner = await server.signUp();
  await answeredOf(learner, 4);
  const id = randomUUID();
  const first = await send(learner, id).expect(200);
  expect((await send(learner, id)).body).toEqual(first.body);
});

test('the messages come back at local midnight, on a 23-hour day too', async () => {
  const learner = await server.signUp();
  expect(await answeredAt('2027-03-28T00:30+01:00', 'Europe/Berlin', learner)).toBe(5);
  expect(await answeredAt('2027-03-28T23:59+02:00', 'Europe/Berlin', learner)).toBe(0);
  expect(await answeredAt('2027-03-29T00:00+02:00', 'Europe/Berlin', learner)).toBe(5);
});

test('moving east into tomorrow earns no extra day', async () => {
  const learner = await server.signUp();
  expect(await answeredAt('2027-03-10T16:00Z', 'UTC', learner)).toBe(5);
  expect(await answeredAt('2027-03-10T16:05Z', 'Asia/Tokyo', learner)).toBe(0);
});

test('moving west to live a midnight twice earns no extra day', async () => {
  const learner = await server.signUp();
  expect(await answeredAt('2027-03-10T23:00Z', 'UTC', learner)).toBe(5);
  expect(await answeredAt('2027-03-10T19:05-05:00', 'America/New_York', learner)).toBe(5);
  expect(await answeredAt('2027-03-11T00:05-05:00', 'America/New_York', learner)).toBe(0);
  expect(await answeredAt('2027-03-12T00:05-05:00', 'America/New_York', learner)).toBe(5);
});

test('a message whose sender leaves before the reply is free', async () => {
  const requests = await server.setModel({ respond: () => {} });
  const learner = await server.signUp();
  const request = send(learner).end(() => {});
  await vi.waitUntil(() => requests.length === 1, PATIENTLY);
  expect(await messagesLeft(learner)).toBe(4);

  request.abort();
  await expect.poll(() => messagesLeft(learner), PATIENTLY).toBe(5);
});

test('a failed try does not free the place of another try of the same message', async () => {
  const learner = await server.signUp();
  const turnId = randomUUID();
  const failing = await reserveFreeMessage(server, learner.user, turnId);
  await reserveFreeMessage(server, learner.user, turnId);
  await failing.release();
  expect(await messagesLeft(learner)).toBe(4);
});

test('a place that a stopped server left reserved comes back', async () => {
  const learner = await server.signUp();
  await reserveFreeMessage(server, learner.user, randomUUID());
  server.clock.advance(2 * 60_000);
  expect(await answeredOf(learner, 6)).toBe(5);
});
