import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { fixedRecogniser } from '@/test/support/fixed-engines';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { completion } from '@/test/support/mock-model-server';
import { startTestServer } from '@/test/support/test-server';

import { PATIENCE } from './support/deployment';
import { SAMPLE_FILES } from './support/sample-calls';

const RECORDING = SAMPLE_FILES['POST /transcribe'];

const answerAsRemoteEngine = vi.fn();
const remoteEngine = await startLoopbackServer((_request, response) =>
  answerAsRemoteEngine(response),
);
const server = await startTestServer({
  settings: {
    MODEL_SERVER_URL: remoteEngine.url,
    VOICE_SERVER_URL: remoteEngine.url,
    VOICE_SERVER_VOICES: 'fr=amelie',
  },
  replace: () => ({ recogniser: fixedRecogniser() }),
});
const { http } = await server.signUp({ isPro: true });
afterAll(server.close);
afterAll(remoteEngine.close);

const speak = (lang) => http.post('/tts').send({ text: 'taxi', lang });
const modelReply = (reply) => JSON.stringify(completion(JSON.stringify(reply)));

/** Gives a function that makes the next engine's time run out. */
function takeOverDeadline() {
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  onTestFinished(() => timeout.mockRestore());
  return () => deadline.abort();
}

function freezeNextProcess() {
  return new Promise((resolve) => {
    subscribe('child_process', function freeze({ process: child }) {
      child.once('spawn', () => {
        unsubscribe('child_process', freeze);
        child.kill('SIGSTOP');
        resolve(child);
      });
    });
  });
}

/** Other callers are served during the stall, its caller gets 504, and the next try works. */
async function expectRecovery(call, stalled: Promise<unknown>) {
  const runOutOfTime = takeOverDeadline();
  const reply = call().then(({ body }) => body);
  await stalled;
  await http
    .post('/translate')
    .send({ text: 'dog', sourceLang: 'en', targetLang: 'es' })
    .expect(200);

  runOutOfTime();
  expect(await reply).toMatchObject({ error: { code: 'engine_timeout' } });
  await call().expect(200);
}

test.each([
  { engine: 'built-in voice', call: () => speak('es') },
  { engine: 'audio decoder', call: () => http.post('/transcribe?lang=es').send(RECORDING) },
  {
    engine: 'text reader',
    call: () => http.post('/scan?lang=es').send(SAMPLE_FILES['POST /scan']),
  },
])('if the $engine freezes as it starts, it is killed and replaced', async ({ call }) => {
  const frozen = freezeNextProcess();
  await expectRecovery(call, frozen);
  await expect.poll(async () => (await frozen).signalCode, PATIENCE).not.toBeNull();
});

test.each([
  { engine: 'voice', call: () => speak('fr'), type: 'audio/wav', reply: RECORDING },
  {
    engine: 'translator',
    call: () =>
      http.post('/translate').send({ text: 'The wren sings.', sourceLang: 'en', targetLang: 'es' }),
    reply: modelReply({ translation: 'El chochín canta.' }),
  },
  {
    engine: 'tutor',
    call: () =>
      http
        .post('/tutor/messages')
        .send({ id: randomUUID(), conversationId: randomUUID(), scenario: 'cafe', text: 'Hola' }),
    reply: modelReply({ correction: null, text: '¡Hola!', newWords: [] }),
  },
])(
  'a remote $engine that stops half way is hung up on',
  async ({ call, type = 'application/json', reply }) => {
    const begin = (response) => response.writeHead(200, { 'content-type': type });
    const stalled = new Promise((resolve) => {
      answerAsRemoteEngine
        .mockImplementationOnce((response) => {
          begin(response).write(reply.slice(0, 10));
          resolve(response);
        })
        .mockImplementationOnce((response) => begin(response).end(reply));
    });
    await expectRecovery(call, stalled);
    await expect.poll(async () => (await stalled).closed, PATIENCE).toBe(true);
  },
);
