import { LANGUAGES } from '@wordwren/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '@/test/support/test-server';

import { starterTexts } from '../dictionary/starter/starter-texts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

const speak = (text, lang = 'en') => server.guest.post('/tts').send({ text, lang });
const secondsOf = async (text, lang) => (await speak(text, lang).expect(200)).body.length / 44_100;

test('answers with a WAV file, and says who spoke', async () => {
  const { body, headers } = await speak('hola', ' ES ').expect(200);
  expect(body.toString('latin1', 8, 12)).toBe('WAVE');
  expect(headers).toMatchObject({
    'content-type': 'audio/wav',
    'x-speaker': 'espeak',
    'x-stopgap': 'false',
  });
});

test('speaks every language but Thai and Filipino', async () => {
  for (const lang of LANGUAGES) {
    const [{ text }] = starterTexts(lang, 'sentence');
    if (['th', 'tl'].includes(lang)) await speak(text, lang).expect(422, /unsupported_language/);
    else expect(await secondsOf(text, lang), lang).toBeGreaterThan(0.5);
  }
});

test.each([
  ['ja', '私は東京へ', 'ワタシワトーキョーエ'],
  ['he', 'שָׁלוֹם', 'שלום'],
  ['en', 'good\u00a0 mor\u00adning 😀', 'good morning'],
  ['en', '[[thought]]', 'thought'],
  ['en', 'good\u0001morning', 'good morning'],
])('in %s, says %j as %j', async (lang, text, plain) => {
  expect(await secondsOf(text, lang)).toBeCloseTo(await secondsOf(plain, lang), 1);
});

test('markup is read as text, and changes nothing for the next caller', async () => {
  const before = await secondsOf('where is the station');
  expect(await secondsOf('a <break time="30s"/> b')).toBeLessThan(10);
  await speak('<prosody rate="x-slow"><voice name="fr"> \u000180S slow').expect(200);
  expect(await secondsOf('Where is the station')).toBeCloseTo(before, 1);
});

test.each(['😀', '?!', ' ', 'a'.repeat(2001)])(
  'refuses text %# as empty or too long',
  async (text) => {
    expect((await speak(text).expect(400)).body.error.code).toBe('invalid_request');
  },
);
