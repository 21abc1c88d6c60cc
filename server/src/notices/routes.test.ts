import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { tablesThatHold } from '@/test/support/accounts';
import { newPushToken, startNoticeServer, type NoticeServer } from '@/test/support/notice-server';

let server: NoticeServer;

beforeAll(async () => {
  server = await startNoticeServer();
});
afterAll(() => server.close());

async function tokensOf({ user }) {
  const { rows } = await server.db.query('SELECT token FROM devices WHERE user_id = $1', [user.id]);
  return rows.map(({ token }) => token);
}

test('a guest cannot register a device', async () => {
  await server.guest.post('/devices').send({ platform: 'ios', token: newPushToken() }).expect(401);
});

test.each([
  { platform: 'web', token: newPushToken() },
  { platform: 'ios', token: `${newPushToken()}/more` },
  { platform: 'android', token: '' },
  { platform: 'android', token: 'nul\0' },
  { platform: 'android', token: 'x'.repeat(2049) },
])('a malformed address is refused (%#)', async (address) => {
  const { http } = await server.signUp();
  await http.post('/devices').send(address).expect(400);
});

test('a sign-in keeps only its newest token, and each sign-in has its own', async () => {
  const phone = await server.signUpWithPhone();
  const renewed = await server.addPhone(phone);
  await server.addPhone(await server.signIn(phone.user), { platform: 'android', token: 'x:A_b-1' });
  expect((await tokensOf(phone)).sort()).toEqual([renewed.pushToken, 'x:A_b-1']);
});

test('registering a token again keeps the notices that wait for it', async () => {
  const phone = await server.signUpWithPhone();
  await server.announce(phone, { kind: 'achievement', achievement: 'firstCard' });
  await server.addPhone(phone, { token: phone.pushToken });
  await server.deliver();
  expect(phone.kinds()).toEqual(['achievement']);
});

test('a token that another user registers gets nothing meant for the first', async () => {
  const first = await server.signUpWithPhone();
  await server.announce(first, { kind: 'achievement', achievement: 'firstCard' });
  const second = await server.signUp();
  await server.addPhone(second, { token: first.pushToken.toUpperCase() });
  await server.deliver();

  expect(await tokensOf(first)).toEqual([]);
  expect(await tokensOf(second)).toEqual([first.pushToken]);
  expect(first.received()).toEqual([]);
});

test('a token registered by several sign-ins at once ends with one of them', async () => {
  const { user } = await server.signUp();
  const token = newPushToken();
  const signIns = await Promise.all([1, 2, 3, 4, 5].map(() => server.signIn(user)));
  await Promise.all(signIns.map((signIn) => server.addPhone(signIn, { token })));
  expect(await tokensOf({ user })).toEqual([token]);
});

test('signing out removes that token alone', async () => {
  const phone = await server.signUpWithPhone();
  const tablet = await server.addPhone(await server.signIn(phone.user));
  await phone.http.post('/auth/logout').send({}).expect(200);
  expect(await tokensOf(phone)).toEqual([tablet.pushToken]);
});

test('a server that cannot push to the platform says so, and keeps no token', async () => {
  const phone = await server.signUpWithPhone();
  server.push.ios = null;
  onTestFinished(() => void (server.push.ios = server.send));

  const address = { platform: 'ios', token: phone.pushToken };
  await phone.http.post('/devices').send(address).expect(200, { willPush: false });
  expect(await tokensOf(phone)).toEqual([]);
});

test('deleting an account leaves no token, notice or job that tells of it', async () => {
  server.clock.set('2027-06-10T08:00Z');
  const phone = await server.signUpWithPhone();
  await server.runAt('2027-06-10T09:00Z');
  const deck = { deckId: crypto.randomUUID(), deckName: 'Secret plans', newCards: 1 };
  await server.announce(phone, { kind: 'favoriteDeck', ...deck });
  expect(await tablesThatHold(server, deck.deckName)).toEqual(['queued_notices']);

  await phone.http.delete('/account').expect(200);

  for (const trace of [phone.user.id, phone.pushToken, deck.deckName])
    expect(await tablesThatHold(server, trace)).toEqual([]);
});
