import { DEFAULT_PROFILE } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { logIn, newEmail, register, tokenWorks } from '@/test/support/accounts';
import { MINUTE_MS } from '@/test/support/durations';
import { codeIn, startMailServer } from '@/test/support/mail-server';
import { startTestServer } from '@/test/support/test-server';

import { createLog } from '../log';
import { PASSWORD_TRIES } from './limits';

const PATIENCE_MS = 30_000;

let mail, server, email, firstToken;

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ settings: mail.settings });
  server.clock.set('2027-03-01T12:00:00Z');
});
beforeEach(async () => {
  await server.db.query('DELETE FROM rate_limits');
  email = newEmail();
  firstToken = (await register(server, { email })).body.token;
});
afterAll(() => Promise.all([server.close(), mail.close()]));

const askForCode = (address) => server.guest.post('/auth/code').send({ email: address });
const enter = (code, fields = {}) =>
  server.guest.post('/auth/code/login').send({ email, code, ...fields });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function receiveMail(address = email) {
  const earlier = mail.messagesTo(address).length;
  await askForCode(address).expect(200);
  return vi.waitUntil(() => mail.messagesTo(address)[earlier], PATIENCE_MS);
}

const receiveCode = async () => codeIn(await receiveMail());

test('a code arrives by SMTP, is stored hashed, and signs in however it is spaced', async () => {
  const message = await receiveMail();
  const code = codeIn(message);
  expect(message).toContain('From: Wordwren <hello@example.com>');
  const { rows } = await server.db.query('SELECT code_hash FROM sign_in_codes');
  expect(rows).toEqual([{ code_hash: expect.stringMatching(/^\$argon2id\$/) }]);

  const { body } = await enter(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(body.user.email).toBe(email);
  expect(await tokenWorks(server, body.token)).toBe(true);
});

test('a Spanish speaker is written to in Spanish', async () => {
  const profile = { ...DEFAULT_PROFILE, nativeLang: 'es', targetLang: 'en' };
  const { user } = (await register(server, { profile })).body;
  expect(await receiveMail(user.email)).toContain('puedes ignorar');
});

test('a code works once, even when it is sent twice at once', async () => {
  const code = await receiveCode();
  const replies = await Promise.all([enter(code), enter(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await enter(code)).body.error.code).toBe('invalid_code');
});

test('a code works only for the address that it was sent to', async () => {
  const other = (await register(server)).body.user;
  expect((await enter(await receiveCode(), { email: other.email })).status).toBe(400);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 400],
])('a code entered after %i ms gets %i', async (delay, status) => {
  const code = await receiveCode();
  server.clock.advance(delay);
  expect((await enter(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const code = await receiveCode();
  await Promise.all(Array.from({ length: tries }, () => enter(otherThan(code)).expect(400)));
  expect((await enter(code)).status).toBe(status);
});

test('a new code replaces the last', async () => {
  const first = await receiveCode();
  const second = await receiveCode();
  expect((await enter(first)).status).toBe(400);
  expect((await enter(second)).status).toBe(200);
});

test('an unknown address gets the same replies and limit, and no mail', async () => {
  const stranger = newEmail();
  for (const address of [stranger, email]) {
    for (let request = 0; request < 5; request++) await askForCode(address).expect(200, {});
    await askForCode(address).expect(429);
  }
  await vi.waitUntil(() => mail.messagesTo(email).length === 5, PATIENCE_MS);
  expect(mail.messagesTo(stranger)).toEqual([]);

  const guess = otherThan(codeIn(mail.messagesTo(email)[4]));
  expect((await enter(guess, { email: stranger })).body).toEqual((await enter(guess)).body);
});

test('the first proof of an address ends the password and the tokens made before it', async () => {
  await enter(await receiveCode()).expect(200);
  expect(await tokenWorks(server, firstToken)).toBe(false);
  expect((await logIn(server, email)).status).toBe(401);
});

test('a later proof ends neither', async () => {
  const { token } = (await enter(await receiveCode(), { newPassword: 'my own password' })).body;
  await enter(await receiveCode()).expect(200);
  expect(await tokenWorks(server, token)).toBe(true);
  expect((await logIn(server, email, 'my own password')).status).toBe(200);
});

test('a new password replaces the old, signs other devices out and lifts a lock', async () => {
  const { token } = (await enter(await receiveCode(), { newPassword: 'the forgotten one' })).body;
  for (let guess = 0; guess < PASSWORD_TRIES.attempts; guess++) await logIn(server, email, 'no');

  await enter(await receiveCode(), { newPassword: 'a memorable one' }).expect(200);
  expect(await tokenWorks(server, token)).toBe(false);
  expect((await logIn(server, email, 'the forgotten one')).status).toBe(401);
  expect((await logIn(server, email, 'a memorable one')).status).toBe(200);
});

test('a new password that is too short does not use the code up', async () => {
  const code = await receiveCode();
  expect((await enter(code, { newPassword: 'short' })).body.error.code).toBe('invalid_request');
  expect((await enter(code)).status).toBe(200);
});

test('a mail server that is down fails no request, and is logged without the address', async () => {
  const logged = [];
  const stopped = await startMailServer();
  const cutOff = await startTestServer({
    settings: stopped.settings,
    infrastructure: { log: createLog('error', { write: (line) => logged.push(line) }) },
  });
  onTestFinished(() => cutOff.close());
  await stopped.close();

  await register(cutOff, { email }).expect(200);
  await cutOff.guest.post('/auth/code').send({ email }).expect(200, {});
  await vi.waitUntil(() => logged.join().includes('was not delivered'), PATIENCE_MS);
  expect(logged.join()).not.toContain(email);
  await logIn(cutOff, email).expect(200);
});
