import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { serveEveryRoute } from './support/every-route';

const server = await serveEveryRoute();
const withAccess = (...levels) =>
  server.routes.filter(({ contract }) => levels.includes(contract.access));
const namesOf = (routes) => routes.map(({ name }) => name).sort();
const refusal = (status, code) => ({ status, body: { error: { code } } });

test('a guest may look words up, sign in and read the privacy page, and nothing else', () => {
  expect(namesOf(withAccess('public'))).toEqual([
    'GET /auth/methods',
    'GET /health',
    'GET /languages',
    'GET /lexical',
    'GET /privacy',
    'GET /word-of-day',
    'POST /auth/code',
    'POST /auth/code/login',
    'POST /auth/login',
    'POST /auth/platform',
    'POST /auth/platform/nonce',
    'POST /auth/register',
    'POST /transcribe',
    'POST /translate',
    'POST /tts',
  ]);
});

test('stories, pronunciation and scanning need Pro, and nothing else does', () => {
  const paid = server.routes.filter(({ name }) => / \/(stories|pronunciation|scan)/.test(name));
  expect(namesOf(withAccess('pro'))).toEqual(namesOf(paid));
});

test.each(withAccess('user', 'pro'))('$name needs a live token', async ({ call }) => {
  const signedOut = await server.signUp({ isPro: true });
  await signedOut.http.post('/auth/logout').expect(200);

  for (const token of ['', 'made-up', signedOut.token])
    expect(await call({ token })).toMatchObject(refusal(401, 'unauthenticated'));
});

test.each(withAccess('pro'))('$name refuses a free user and a lapsed one', async ({ call }) => {
  const [free, lapsed] = [await server.signUp(), await server.signUp()];
  await server.db.query(`UPDATE users SET pro_until = '2027-03-01' WHERE id = $1`, [
    lapsed.user.id,
  ]);

  for (const account of [free, lapsed])
    expect(await call(account)).toMatchObject(refusal(403, 'pro_required'));
});

test('neither an answer nor a refusal may be cached', async () => {
  const { http } = await server.signUp();
  await http.get('/progress').expect(200).expect('Cache-Control', 'no-store');
  await http.get('/stories').expect(403).expect('Cache-Control', 'no-store');
});

test.each(['POST /translate', 'GET /lexical', 'POST /tts'])(
  '%s lets 30 guests on one network each ask every two seconds',
  (wanted) => {
    const { perMinute } = server.routes.find(({ name }) => name === wanted);
    expect(perMinute).toBeGreaterThanOrEqual(30 * 30);
  },
);

test('the API page lists every route with its access and its rate limit', () => {
  const page = readFileSync('docs/api.md', 'utf8');
  const rows = [...page.matchAll(/^\| `([A-Z]+ \/\S*)` +\| (\w+) +\| +([\d,]+) /gm)];
  const listed = rows.map(([, name, access, limit]) => `${name} ${access} ${limit}`);
  const served = server.routes.map(
    ({ name, contract, perMinute }) =>
      `${name} ${contract.access} ${perMinute.toLocaleString('en')}`,
  );
  expect(listed.sort()).toEqual(served.sort());
});
