import { DEFAULT_PROFILE } from '@wordwren/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { newEmail } from '@/test/support/accounts';
import { startTestServer } from '@/test/support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a server with no mail or provider set up offers neither, and refuses both', async () => {
  const { guest } = server;
  expect((await guest.get('/auth/methods')).body).toEqual({ emailCode: false, providers: [] });

  const platform = { provider: 'apple', identityToken: 'x', profile: DEFAULT_PROFILE };
  const replies = [
    await guest.post('/auth/code').send({ email: newEmail() }),
    await guest.post('/auth/platform').send(platform),
  ];
  expect(replies.map(({ body }) => body.error.code)).toEqual(['not_configured', 'not_configured']);
});

test.each([
  ['', 'Privacy at Wordwren'],
  ['?lang=de', 'Privacy at Wordwren'],
  ['?lang=es', 'Privacidad en Wordwren'],
])('anyone can read /privacy%s', async (query, heading) => {
  const { type, text } = await server.guest.get(`/privacy${query}`);
  expect(type).toBe('text/html');
  expect(text).toContain(`<h1>${heading}</h1>`);
});
