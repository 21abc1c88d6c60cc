import { setAudioModeAsync } from 'expo-audio';
import { afterEach, expect, test, vi } from 'vitest';

import { ApiFailure } from '@/services/api/api';
import { createMemoryAudioFiles } from '@/test/support/memory-audio-files';

import { createAudio } from './audio';
import { playFile } from './play-file';
import { record } from './record';

vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn() }));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_, text) => text,
}));
vi.mock('./play-file', () => ({ playFile: vi.fn() }));

const HOLA = { text: 'hola', lang: 'es' };
const SENTENCES = [
  'El tren de las nueve sale hoy con media hora de retraso.',
  'Los viajeros esperan en el andén número cuatro.',
  'Nadie sabe todavía por qué.',
];

afterEach(() => {
  vi.resetAllMocks();
  vi.useRealTimers();
});

function setUp() {
  const server = { speaker: 'piper', isOnline: true, asked: [] };
  async function call(_contract, input) {
    if (!server.isOnline) throw new ApiFailure('unreachable');
    server.asked.push(input);
    return {
      bytes: Buffer.from(`${server.speaker}: ${input.text}`),
      headers: { 'x-speaker': server.speaker, 'x-stopgap': String(server.speaker === 'espeak') },
    };
  }
  const audio = createAudio({ api: { call }, audioFiles: createMemoryAudioFiles() });
  const play = (utterance, options) =>
    audio.play(utterance, { controller: new AbortController(), ...options });
  return { server, audio, play };
}

function startRecording(audio, until) {
  const mediaFiles = { read: async () => 'bytes', remove: vi.fn() };
  const recorder = { uri: 'take.m4a', prepareToRecordAsync() {}, record() {}, stop: vi.fn() };
  return {
    mediaFiles,
    recorder,
    bytes: record({ audio, mediaFiles }, { recorder, until, onStart() {} }),
  };
}

const heard = () => playFile.mock.calls.map(([uri]) => uri);

test('check 12: every audio mode, before and after a recording, plays through the silent switch', async () => {
  const { audio, play } = setUp();
  await play(HOLA);
  expect(setAudioModeAsync).toHaveBeenCalledBefore(playFile);
  await startRecording(audio, AbortSignal.abort()).bytes;
  await play(HOLA);

  const modes = setAudioModeAsync.mock.calls.map(([mode]) => mode);
  expect(modes.map((mode) => mode.allowsRecording)).toEqual([false, true, false, false]);
  expect(modes.map((mode) => mode.playsInSilentMode)).toEqual([true, true, true, true]);
});

test('a recording ends by itself at 30 s, and leaves no file', async () => {
  vi.useFakeTimers();
  const { bytes, recorder, mediaFiles } = startRecording(
    setUp().audio,
    new AbortController().signal,
  );
  await vi.advanceTimersByTimeAsync(29_000);
  expect(recorder.stop).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(await bytes).toBe('bytes');
  expect(mediaFiles.remove).toHaveBeenCalledWith('take.m4a');
});

test('long text plays sentence by sentence', async () => {
  await setUp().play({ text: `${SENTENCES.join(' ')}\n😀`, lang: 'es' });
  expect(heard()).toEqual(SENTENCES.map((sentence) => `piper: ${sentence}`));
});

test('playing something else cancels the rest', async () => {
  const { server, play } = setUp();
  playFile.mockImplementationOnce(() => play(HOLA));
  await play({ text: SENTENCES.join(' '), lang: 'es' });
  expect(heard()).toEqual([`piper: ${SENTENCES[0]}`, 'piper: hola']);
  expect(server.asked.map(({ text }) => text)).not.toContain(SENTENCES[2]);
});

test('prefetched audio is asked for once, in the background, and plays offline', async () => {
  vi.useFakeTimers();
  const { server, audio, play } = setUp();
  audio.prefetch([HOLA, HOLA]);
  await vi.runAllTimersAsync();
  server.isOnline = false;
  await play(HOLA, { slow: true });
  expect(server.asked).toEqual([{ ...HOLA, background: true }]);
  expect(playFile).toHaveBeenCalledWith('piper: hola', 0.7, expect.anything());
});

test('stopgap audio serves offline, and is replaced unasked once the voice is ready', async () => {
  vi.useFakeTimers();
  const { server, audio, play } = setUp();
  server.speaker = 'espeak';
  audio.prefetch([HOLA]);
  await vi.advanceTimersByTimeAsync(1000);
  server.isOnline = false;
  await play(HOLA);

  Object.assign(server, { isOnline: true, speaker: 'piper' });
  await vi.runAllTimersAsync();
  server.isOnline = false;
  await play(HOLA);
  expect(heard()).toEqual(['espeak: hola', 'piper: hola']);
});
