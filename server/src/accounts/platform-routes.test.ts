import { randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE } from '@wordwren/core';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { logIn, newEmail, register, tokenWorks } from '@/test/support/accounts';
import { noRateLimits, startTestServer } from '@/test/support/test-server';
import { startTokenIssuer } from '@/test/support/token-issuer';

import { createIdentityVerifier } from './identity-verifier';

const NOW = new Date('2027-03-01T12:00:00Z');
const NOW_SECONDS = NOW.getTime() / 1000;
const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.wordwren' },
  google: { iss: 'https://accounts.google.com', aud: 'android-client' },
};

let issuer, server;

beforeAll(async () => {
  issuer = await startTokenIssuer();
  const keyUrls = { apple: issuer.keysUrl, google: issuer.keysUrl };
  server = await startTestServer({
    settings: { APPLE_CLIENT_IDS: 'app.wordwren', GOOGLE_CLIENT_IDS: 'ios-client, android-client' },
    infrastructure: { rateLimiter: noRateLimits },
    replace: (real) => ({ identities: createIdentityVerifier(real, keyUrls) }),
  });
});
beforeEach(() => server.clock.set(NOW));
afterAll(() => Promise.all([server.close(), issuer.close()]));

async function claimsOf(provider, changes = {}) {
  const { nonce } = (await server.guest.post('/auth/platform/nonce')).body;
  const exp = NOW_SECONDS + 3600;
  return { ...PROVIDER_CLAIMS[provider], sub: randomUUID(), exp, nonce, ...changes };
}

function present(provider, identityToken, profile = DEFAULT_PROFILE) {
  return server.guest.post('/auth/platform').send({ provider, identityToken, profile });
}

async function signInWith(provider, changes = {}, profile = DEFAULT_PROFILE) {
  const identityToken = await issuer.sign(await claimsOf(provider, changes));
  return (await present(provider, identityToken, profile)).body;
}

test('the app can learn which providers are set up', async () => {
  expect((await server.guest.get('/auth/methods')).body.providers).toEqual(['apple', 'google']);
});

test.each(['apple', 'google'])(
  'onboarding answers seed a new %s account, and an existing one keeps its own',
  async (provider) => {
    const sub = randomUUID();
    const first = await signInWith(provider, { sub }, { ...DEFAULT_PROFILE, targetLang: 'de' });
    const second = await signInWith(provider, { sub }, { ...DEFAULT_PROFILE, targetLang: 'fr' });
    expect(first.user.targetLang).toBe('de');
    expect(second.user).toEqual(first.user);
    expect(await tokenWorks(server, second.token)).toBe(true);
  },
);

test.each([
  ['another issuer', { iss: PROVIDER_CLAIMS.apple.iss }],
  ['another audience', { aud: PROVIDER_CLAIMS.apple.aud }],
  ['a past expiry', { exp: NOW_SECONDS - 60 }],
  ['no expiry', { exp: undefined }],
  ['a nonce that the server never gave', { nonce: 'made up' }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_fault, changes) => {
  expect((await signInWith('google', changes)).error.code).toBe('wrong_credentials');
});

test('a token that the provider did not sign is refused', async () => {
  const claims = await claimsOf('apple');
  const { privateKey } = await generateKeyPair('RS256');
  const tokens = [await issuer.sign(claims, privateKey), new UnsecuredJWT(claims).encode(), 'x'];
  for (const token of tokens)
    expect((await present('apple', token)).body.error.code).toBe('wrong_credentials');
});

test('a token works once, and only while its nonce is fresh', async () => {
  const used = await issuer.sign(await claimsOf('apple'));
  const late = await issuer.sign(await claimsOf('apple'));
  expect((await present('apple', used)).status).toBe(200);
  expect((await present('apple', used)).status).toBe(401);
  server.clock.advance(15 * 60_000);
  expect((await present('apple', late)).status).toBe(401);
});

test('an account is keyed on issuer and subject', async () => {
  const sub = randomUUID();
  const [google, shortSpelling, apple] = await Promise.all([
    signInWith('google', { sub, email: newEmail(), email_verified: true }),
    signInWith('google', { sub, iss: 'accounts.google.com' }),
    signInWith('apple', { sub }),
  ]);
  expect(shortSpelling.user.id).toBe(google.user.id);
  expect(apple.user.id).not.toBe(google.user.id);
});

test('a matching address does not open the account that has it', async () => {
  const owner = (await register(server)).body.user;
  const { user } = await signInWith('google', { email: owner.email, email_verified: true });
  expect(user.id).not.toBe(owner.id);
  expect(user.email).toBeNull();
  expect((await logIn(server, owner.email)).body.user.id).toBe(owner.id);
});

test.each([
  [true, true],
  ['true', true],
  ['false', false],
  [undefined, false],
])('with email_verified %j, the account takes the address: %s', async (verified, isTaken) => {
  const email = newEmail();
  const claims = { email: email.toUpperCase(), email_verified: verified };
  expect((await signInWith('apple', claims)).user.email).toBe(isTaken ? email : null);
});

test('keys that cannot be fetched are not blamed on the token', async () => {
  const missing = `${issuer.keysUrl}/missing`;
  const verifier = createIdentityVerifier(server, { apple: missing, google: missing });
  const token = await issuer.sign(await claimsOf('apple'));
  await expect(verifier.verify('apple', token)).rejects.toMatchObject({ code: 'unavailable' });
});
