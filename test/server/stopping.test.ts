import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test, vi } from 'vitest';

import { createDeployment, PATIENCE } from './support/deployment';
import { startProcessWatch } from './support/process-watch';
import { SAMPLE_FILES } from './support/sample-calls';
import { startHalfDoneSync, storedWords } from './support/saved-words';

async function startServerWithEngines() {
  const { environment, countAlive } = await startProcessWatch();
  const server = await (await createDeployment()).startServer(environment);
  const { http } = await server.signUp({ isPro: true });
  await Promise.all([
    http.post('/tts').send({ text: 'hola', lang: 'es' }).expect(200),
    http.post('/scan?lang=es').send(SAMPLE_FILES['POST /scan']).expect(200),
  ]);
  expect(await countAlive()).toBe(3);
  return { server, countAlive };
}

test('SIGTERM finishes a sync under way, takes no new caller and ends the engines', async () => {
  const { server, countAlive } = await startServerWithEngines();
  const silentCaller = connect(server.port, '127.0.0.1').resume();
  await once(silentCaller, 'connect');
  const { outcome, release } = await startHalfDoneSync(server);

  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(
    () => expect(server.guest.get('/health')).rejects.toThrow('ECONNREFUSED'),
    PATIENCE,
  );
  await release();

  expect(await outcome).toBe('stored');
  expect(await exitCode).toBe(0);
  expect(await storedWords(server)).toEqual(['uno', 'dos']);
  await expect.poll(() => countAlive(), PATIENCE).toBe(0);
});

test('the engines of a server that is killed end by themselves', async () => {
  const { server, countAlive } = await startServerWithEngines();
  await server.stop('SIGKILL');
  await expect.poll(() => countAlive(), PATIENCE).toBe(0);
});
