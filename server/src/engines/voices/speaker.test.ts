import { json } from 'node:stream/consumers';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createEngineHost } from '@/test/support/engine-host';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { createScratchFolder } from '@/test/support/scratch-folder';
import { TINY_VOICE_CONFIG, TINY_VOICE_MODEL } from '@/test/support/tiny-voice';

import { createModelStore } from '../models/model-store';
import { createSpeaker } from './speaker';
import { createVoiceServer } from './voice-server';
import { toWav } from './wav';

const HOLA = { text: 'hola', lang: 'es' };
const NATURAL = { spokenBy: 'piper', isStopgap: false };
const STOPGAP = { spokenBy: 'espeak', isStopgap: true };
const WAV = toWav([Int16Array.of(1, 2, 3)], 24_000);

async function startMock(handle) {
  const mock = await startLoopbackServer(handle);
  onTestFinished(mock.close);
  return mock.url;
}

/** A speaker on the default catalogue, whose voices download from a mock of the model hub. */
async function setUp(served = {}, settings = {}) {
  const hub = { model: TINY_VOICE_MODEL, config: TINY_VOICE_CONFIG, status: 200, ...served };
  const hubUrl = await startMock(async (request, response) => {
    await hub.opening;
    response.statusCode = hub.status;
    response.end(request.url.endsWith('.json') ? JSON.stringify(hub.config) : hub.model);
  });
  const folder = createScratchFolder();
  onTestFinished(folder.remove);
  const host = createEngineHost({ DATA_DIR: folder.path, ...settings });
  const models = createModelStore(host, hubUrl);
  const { model, file } = models.catalogue.voices.es;
  const download = () =>
    expect.poll(() => models.locate(model, [file, `${file}.json`]).state, { timeout: 30_000 });
  return { hub, download, clock: host.clock, speak: createSpeaker(host, models).speak };
}

describe('Piper and eSpeak', () => {
  test('eSpeak speaks while the voice downloads, and its audio is then replaced', async () => {
    let open;
    const { speak, download } = await setUp({
      opening: new Promise((resolve) => (open = resolve)),
    });
    const stopgap = await speak(HOLA);
    expect(stopgap).toMatchObject(STOPGAP);

    open();
    await download().toBe('ready');
    const natural = await speak({ ...HOLA, background: true });
    expect(natural).toMatchObject(NATURAL);
    expect(natural.wav.length).not.toBe(stopgap.wav.length);
    expect((await speak(HOLA)).wav, 'the cached audio').toBe(natural.wav);
  });

  test('eSpeak speaks after a failed download, until a later one succeeds', async () => {
    const { speak, download, hub, clock } = await setUp({ status: 500 });
    await download().toBe('failed');
    expect(await speak(HOLA)).toMatchObject(STOPGAP);

    hub.status = 200;
    clock.advance(10 * 60_000);
    await download().toBe('ready');
    expect(await speak(HOLA)).toMatchObject(NATURAL);
  });

  test.each([
    ['file does not load', { model: 'not a model' }],
    [
      'config needs another phonemiser',
      { config: { ...TINY_VOICE_CONFIG, phoneme_type: 'pinyin' } },
    ],
  ])('eSpeak speaks for a voice whose %s', async (_, served) => {
    const { speak, download } = await setUp(served);
    await download().toBe('ready');
    expect(await speak(HOLA)).toMatchObject(STOPGAP);
  });

  test('a caller who leaves does not cost the next one the natural voice', async () => {
    const { speak, download } = await setUp();
    await download().toBe('ready');
    await expect(speak({ ...HOLA, signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(await speak(HOLA)).toMatchObject(NATURAL);
  });
});

describe('the voice server', () => {
  const settingsFor = (url) => ({ VOICE_SERVER_URL: url, VOICE_SERVER_VOICES: 'ES = ef_dora' });

  test('speaks the languages that it is set up for, and no others', async () => {
    const requests = [];
    const url = await startMock(async (request, response) => {
      requests.push([request.url, request.headers.authorization, await json(request)]);
      response.end(WAV);
    });
    const { speak } = await setUp({}, { ...settingsFor(url), VOICE_SERVER_KEY: 'key' });

    expect(await speak(HOLA)).toMatchObject({ spokenBy: 'voice-server', isStopgap: false });
    expect(await speak({ text: 'merhaba', lang: 'tr' })).toMatchObject({ spokenBy: 'espeak' });
    const body = { model: 'tts-1', input: 'hola', voice: 'ef_dora', response_format: 'wav' };
    expect(requests).toEqual([['/v1/audio/speech', 'Bearer key', body]]);
  });

  test.each([
    ['hangs up', (request) => request.destroy(), 'cannot be reached'],
    ['refuses the key', (_, response) => response.writeHead(401).end(), 'VOICE_SERVER_KEY'],
    ['fails', (_, response) => response.writeHead(500).end(), 'status 500'],
    ['sends a web page', (_, response) => response.end('<html>'), 'no WAV audio'],
    ['stalls midway', (_, response) => response.write('RIFF'), 'took too long', 200],
  ])('gives a clear error when it %s', async (_, handle, message, timeoutMs = 30_000) => {
    const { settings } = createEngineHost(settingsFor(await startMock(handle)));
    await expect(createVoiceServer(settings, timeoutMs).speak(HOLA)).rejects.toThrow(message);
  });

  test('names a wrong entry in its list of voices', () => {
    const settings = { VOICE_SERVER_URL: 'http://127.0.0.1', VOICE_SERVER_VOICES: ['dora'] };
    expect(() => createVoiceServer(settings)).toThrow(/VOICE_SERVER_VOICES.*"dora"/);
  });
});
