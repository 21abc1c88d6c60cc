import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { fixedRecogniser } from '@/test/support/fixed-engines';
import { xpOf } from '@/test/support/practice-server';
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

test('a pass pays 5 XP once, however often it is sent', async () => {
  const pro = await server.signUp({ isPro: true });
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => attempt(pro, 'buenos días', { id })));
  for (const { body } of replies)
    expect(body).toEqual({ score: 100, transcript: 'Buenos días.', mismatches: [], xp: 5 });
  expect(await xpOf(pro)).toBe(5);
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
  expect(await xpOf(pro)).toBe(0);
});

test('the recogniser is not told the phrase', async () => {
  const recognise = vi.spyOn(server.recogniser, 'recognise');
  await attempt(await server.signUp({ isPro: true }), 'buenos días').expect(200);
  expect(recognise.mock.calls).toEqual([[expect.any(Float32Array), 'es', expect.any(AbortSignal)]]);
});
