import { afterAll, beforeAll, expect, test } from 'vitest';

import { startRealServer } from '../support/real-engines';
import { noise, recordingOf, spokenSamples } from '../support/recordings';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server?.close());

async function transcribe(samples, format, lang) {
  const bytes = await recordingOf(samples, format);
  return (await server.guest.post('/transcribe').query({ lang }).send(bytes).expect(200)).body.text;
}

test.each(['m4a', 'webm', 'wav'])('hears Spanish in %s', async (format) => {
  const samples = await spokenSamples('buenos días', 'es');
  expect(await transcribe(samples, format, 'es')).toMatch(/^¡?buenos días[.!]?$/i);
});

test('takes Norwegian, which the model knows by another code', async () => {
  expect(await transcribe(await spokenSamples('tusen takk', 'nb'), 'wav', 'nb')).toMatch(/\p{L}/u);
});

test('makes up no words for noise', async () => {
  expect(await transcribe(noise(3, 3000), 'webm', 'en')).toBe('');
});
