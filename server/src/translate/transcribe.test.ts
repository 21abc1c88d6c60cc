import { MAX_RECORDING_BYTES } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import {
  noise,
  RECORDING_RATE,
  recordingOf,
  silence,
  spokenSamples,
} from '@/test/support/recordings';
import { startTestServer } from '@/test/support/test-server';

const FORMATS = ['m4a', 'webm', 'wav'];
const recognise = vi.fn(async () => ' Buenos días. ');
const speech = await spokenSamples('Buenos días, ¿dónde está la estación?', 'es');

let server;
beforeAll(async () => {
  server = await startTestServer({
    replace: () => ({ recogniser: { hears: () => true, recognise } }),
  });
});
afterAll(() => server.close());
beforeEach(() => void recognise.mockReset());

async function transcribe(bytes, lang = 'es') {
  return (await server.guest.post('/transcribe').query({ lang }).send(bytes)).body;
}

test.each([...FORMATS, 'streamed wav'])('%s is decoded whole, at 16 kHz', async (format) => {
  expect(await transcribe(await recordingOf(speech, format))).toEqual({ text: 'Buenos días.' });
  const [samples, lang] = recognise.mock.calls[0];
  expect(samples.length / 16_000).toBeCloseTo(speech.length / RECORDING_RATE, 1);
  expect(lang).toBe('es');
});

test.each([
  ['a quiet voice', async () => speech.map((sample) => sample / 25)],
  ['a voice in noise', async () => noise(4, 1500).map((hiss, at) => hiss + (speech[at] ?? 0) / 2)],
  ['one short word', async () => [...silence(3), ...(await spokenSamples('six', 'en'))]],
])('%s counts as speech', async (_name, samples) => {
  expect(await transcribe(await recordingOf(await samples()))).toEqual({ text: 'Buenos días.' });
});

test.each([
  ['silence', silence(2)],
  ['noise', noise(2, 8000)],
  ['a burst of noise', [...silence(1), ...noise(1, 8000), ...silence(1)]],
  ['a steady hum', silence(2).map((_, at) => 5000 * Math.sin(at / 30))],
])('%s gives empty text without asking the recogniser', async (_name, samples) => {
  expect(await transcribe(await recordingOf(samples))).toEqual({ text: '' });
  expect(recognise).not.toHaveBeenCalled();
});

test('notes on sounds are not words', async () => {
  recognise.mockResolvedValue(' [Música] ♪ (aplausos)...');
  expect(await transcribe(await recordingOf(speech))).toEqual({ text: '' });
});

test('a recogniser that is stuck on a phrase gives an error', async () => {
  recognise.mockResolvedValue('y la casa '.repeat(12));
  expect((await transcribe(await recordingOf(speech))).error.code).toBe('engine_failed');
});

test.each(FORMATS)('%s that is cut short is refused', async (format) => {
  const whole = await recordingOf(speech, format);
  const { error } = await transcribe(whole.subarray(0, whole.length * 0.6));
  expect(error?.code).toBe('unreadable_media');
});

test.each([
  ['nothing', ''],
  ['junk', 'no audio here '.repeat(500)],
  ['a playlist', 'ffconcat version 1.0\nfile input\n'],
])('%s is refused, and the next recording is read', async (_name, content) => {
  expect((await transcribe(Buffer.from(content))).error.code).toBe('unreadable_media');
  expect(await transcribe(await recordingOf(speech))).toEqual({ text: 'Buenos días.' });
});

test('a moment over 30 seconds is trimmed, and more is refused', async () => {
  const lasting = (seconds) => recordingOf(silence(seconds).map((_, at) => speech[at] ?? 0));
  await transcribe(await lasting(31));
  expect(recognise.mock.calls[0][0]).toHaveLength(30 * 16_000);
  expect((await transcribe(await lasting(40))).error.code).toBe('too_large');
});

test('too many bytes and an unknown language are refused', async () => {
  expect((await transcribe(Buffer.alloc(MAX_RECORDING_BYTES + 1))).error.code).toBe('too_large');
  expect((await transcribe(await recordingOf(speech), 'xx')).error.code).toBe('invalid_request');
});

test.each([
  ['zh', '謝謝，車站在哪裡？', '谢谢，车站在哪里？'],
  ['zh', '他很著名。', '他很著名。'],
  ['sr', 'Ljubav, džep i Đorđe. Хвала!', 'Љубав, џеп и Ђорђе. Хвала!'],
  ['hr', 'Ljubav', 'Ljubav'],
  ['ja', '電車', '電車'],
])('in %s, "%s" is written "%s"', async (lang, heard, text) => {
  recognise.mockResolvedValue(heard);
  expect(await transcribe(await recordingOf(speech), lang)).toEqual({ text });
});
