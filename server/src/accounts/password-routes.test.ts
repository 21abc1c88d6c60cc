import { DEFAULT_PROFILE } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import {
  logIn,
  newEmail,
  PASSWORD,
  register,
  tablesThatHold,
  tokenWorks,
} from '@/test/support/accounts';
import { startTestServer } from '@/test/support/test-server';

import { CALLER_LIMIT, PASSWORD_TRIES } from './limits';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.db.query('DELETE FROM rate_limits'));
afterAll(() => server.close());

function guessWrongly(email, times) {
  return Promise.all(Array.from({ length: times }, () => logIn(server, email, 'a wrong guess')));
}

test('onboarding answers seed a new account', async () => {
  const profile = { ...DEFAULT_PROFILE, targetLang: 'ja', level: 'B2', timezone: 'Asia/Tokyo' };
  const { body } = await register(server, { profile });
  expect(body.user).toMatchObject({ ...profile, isPro: false });
  expect(await tokenWorks(server, body.token)).toBe(true);
  expect((await logIn(server, body.user.email)).body.user).toEqual(body.user);
});

test('an address matches whatever its case, width, spaces or invisible marks', async () => {
  const { body } = await register(server, { email: ' Ana@Example.com ' });
  for (const typed of ['ana@example.com', 'ANA@EXAMPLE.COM\n', '\u200eａｎａ＠example.com']) {
    expect((await logIn(server, typed)).body.user.id).toBe(body.user.id);
    expect((await register(server, { email: typed })).body.error.code).toBe('email_taken');
  }
});

test('a password matches in either Unicode form, but not in another case', async () => {
  const { email } = (await register(server, { password: 'contraseña' })).body.user;
  expect((await logIn(server, email, 'contrasen\u0303a')).status).toBe(200);
  expect((await logIn(server, email, 'Contraseña')).status).toBe(401);
});

test.each([
  [{ email: 'ana' }, 'email: is not an e-mail address'],
  [{ email: 'a@example.com, b@example.com' }, 'email: is not an e-mail address'],
  [{ password: 'short' }, 'password: must be at least 8 characters'],
  [{ password: 'a'.repeat(129) }, 'password: must be at most 128 characters'],
])('a refused registration names the cause: %#', async (fields, message) => {
  expect((await register(server, fields)).body.error).toEqual({ code: 'invalid_request', message });
});

test('registering one address twice at once makes one account', async () => {
  const email = newEmail();
  const replies = await Promise.all([register(server, { email }), register(server, { email })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('neither a password nor a token is stored as it is', async () => {
  const { token } = (await register(server)).body;
  for (const secret of [PASSWORD, token, Buffer.from(token).toString('hex')])
    expect(await tablesThatHold(server, secret)).toEqual([]);
});

test('a wrong password and an unknown address get the same reply', async () => {
  const { email } = (await register(server)).body.user;
  const wrong = await logIn(server, email, 'a wrong guess');
  expect(wrong.body.error.code).toBe('wrong_credentials');
  expect((await logIn(server, newEmail())).body).toEqual(wrong.body);
});

test('a password that is ended while it is being checked signs nobody in', async () => {
  const { id, email } = (await register(server)).body.user;
  const reset = await server.db.connect();
  await reset.query('BEGIN');
  await reset.query('UPDATE users SET password_hash = NULL WHERE id = $1', [id]);

  const status = logIn(server, email).then((reply) => reply.status);
  const waiters = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.db.query(waiters)).rowCount, 30_000);
  await reset.query('COMMIT');
  reset.release();
  expect(await status).toBe(401);
});

test('tries are limited for each address, and a success starts the count again', async () => {
  const { email } = (await register(server)).body.user;
  const neighbour = (await register(server)).body.user;
  for (let round = 0; round < 2; round++) {
    await guessWrongly(email, PASSWORD_TRIES.attempts - 1);
    expect((await logIn(server, email)).status).toBe(200);
  }
  await guessWrongly(email.toUpperCase(), PASSWORD_TRIES.attempts);
  expect((await logIn(server, email)).body.error.code).toBe('rate_limited');
  expect((await logIn(server, neighbour.email)).status).toBe(200);
});

test('tries are limited for each caller, across addresses', async () => {
  const replies = await Promise.all(
    Array.from({ length: CALLER_LIMIT.perMinute + 2 }, () => logIn(server, newEmail())),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('signing out ends that token and no other', async () => {
  const phone = (await register(server)).body;
  const tablet = (await logIn(server, phone.user.email)).body;
  const logOut = () => server.guest.post('/auth/logout').auth(phone.token, { type: 'bearer' });
  expect((await logOut()).status).toBe(200);
  expect((await logOut()).body.error.code).toBe('unauthenticated');
  expect(await tokenWorks(server, tablet.token)).toBe(true);
});
