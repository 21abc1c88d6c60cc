import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { fixedRecogniser } from '@/test/support/fixed-engines';
import { recordingOf, silence, spokenSamples } from '@/test/support/recordings';
import { startTestServer } from '@/test/support/test-server';

let server, speech;

beforeAll(async () => {
  server = await startTestServer({
    replace: () => ({ recogniser: fixedRecogniser('Buenos días.') }),
  });
  speech = await recordingOf(await spokenSamples('buenos días', 'es'));
});
afterAll(() => server.close());

function attempt({ http }, phrase, { id = randomUUID(), recording = speech } = {}) {
  return http.post('/pronunciation/score').query({ id, lang: 'es', phrase }).send(recording);
}

const todayXp = async ({ http }) => (await http.get('/progress')).body.todayXp;

test('a pass pays 5 XP once, however often it is sent', async () => {
  const pro = await server.signUp({ isPro: true });
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => attempt(pro, 'buenos días', { id })));
  for (const { body } of replies)
    expect(body).toEqual({ score: 100, transcript: 'Buenos días.', mismatches: [], xp: 5 });
  expect(await todayXp(pro)).toBe(5);
});

test('a wrong phrase, silence and a phrase with no words pay nothing', async () => {
  const pro = await server.signUp({ isPro: true });
  expect((await attempt(pro, 'buenos aires')).body).toMatchObject({
    score: 50,
    mismatches: [[7, 12]],
    xp: 0,
  });
  expect(
    (await attempt(pro, 'hola', { recording: await recordingOf(silence(1)) })).body.error.code,
  ).toBe('no_speech');
  expect((await attempt(pro, '😀')).body.error.code).toBe('invalid_request');
  expect(await todayXp(pro)).toBe(0);
});
