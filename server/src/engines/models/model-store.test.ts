import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createEngineHost } from '@/test/support/engine-host';
import { startLoopbackServer } from '@/test/support/loopback-server';
import { createScratchFolder } from '@/test/support/scratch-folder';

import { createModelStore, requireFolder } from './model-store';

const MODEL = 'maker/model';
const FILES = ['config.json', 'onnx/weights.onnx'];

/** A store on a mock hub, whose files hold their own revision and name. */
async function setUp({
  ownFiles = undefined,
  interfere = (_request, _response, next) => next(),
} = {}) {
  const gate = vi.fn(interfere);
  const hub = await startLoopbackServer(
    express()
      .use(gate)
      .get(`/${MODEL}/resolve/:revision/*file`, ({ params }, response) => {
        response.set('x-repo-commit', 'abc123');
        response.redirect(`/storage/${params.revision}:${params.file.at(-1)}`);
      })
      .get('/storage/:content', ({ params }, response) => response.send(params.content)),
  );
  const folder = createScratchFolder(ownFiles);
  onTestFinished(folder.remove);
  onTestFinished(hub.close);

  const host = createEngineHost({ DATA_DIR: folder.path, MODELS_DIR: ownFiles && folder.path });
  const openStore = () => createModelStore(host, hub.url);
  return { openStore, gate, clock: host.clock, modelFolder: join(folder.path, 'models', MODEL) };
}

async function settled(store) {
  await vi.waitUntil(() => store.locate(MODEL, FILES).state !== 'loading', 50_000);
  return store.locate(MODEL, FILES);
}

test('a model downloads in the background, once, and all from one revision', async () => {
  const { openStore, gate } = await setUp();
  const store = openStore();
  expect(() => requireFolder(store.locate(MODEL, FILES))).toThrow(
    expect.objectContaining({ code: 'engine_loading', retryAfterSeconds: 2 }),
  );

  const folder = requireFolder(await settled(store));
  expect(FILES.map((file) => readFileSync(join(folder, file), 'utf8'))).toEqual([
    'abc123:config.json',
    'abc123:weights.onnx',
  ]);
  expect(openStore().locate(MODEL, FILES)).toEqual({ state: 'ready', folder });
  expect(gate.mock.calls.filter(([{ url }]) => url.startsWith('/storage'))).toHaveLength(2);
});

test.each([
  ['refused', (response) => response.sendStatus(403)],
  [
    'cut short',
    (response) => response.set('content-length', '99').write('half', () => response.destroy()),
  ],
])('a download that is %s leaves no file, and is tried again later', async (_name, fail) => {
  const { openStore, gate, clock, modelFolder } = await setUp({
    interfere: ({ url }, response, next) => (url.endsWith('.onnx') ? fail(response) : next()),
  });
  const store = openStore();
  const status = await settled(store);
  expect(() => requireFolder(status)).toThrow(
    expect.objectContaining({ code: 'download_failed', retryAfterSeconds: undefined }),
  );
  expect(readdirSync(modelFolder)).toEqual([]);

  gate.mockImplementation((_request, _response, next) => next());
  expect(store.locate(MODEL, FILES).state).toBe('failed');
  clock.advance(5 * 60_000);
  expect((await settled(store)).state).toBe('ready');
});

test('MODELS_DIR gives the catalogue and the weights, and nothing is downloaded', async () => {
  const { openStore, gate } = await setUp({
    ownFiles: {
      'models.json': JSON.stringify({ recogniser: { model: MODEL } }),
      [`${MODEL}/config.json`]: '{}',
    },
  });
  const store = openStore();
  expect(store.catalogue).toEqual({ translators: {}, recogniser: { model: MODEL }, voices: {} });
  expect(store.locate(MODEL, ['config.json']).state).toBe('ready');
  expect(() => requireFolder(store.locate(MODEL, FILES))).toThrow('missing from MODELS_DIR');
  expect(gate).not.toHaveBeenCalled();
});

test.each([
  [{}, 'no such file'],
  [{ 'models.json': '{' }, 'JSON'],
  [{ 'models.json': '{"translators":{"en-xx":{"model":"a"}}}' }, 'en-xx'],
  [{ 'models.json': '{"recognizer":{"model":"a"}}' }, 'recognizer'],
])('a bad catalogue stops the start with its fault: %j', async (ownFiles, fault) => {
  const { openStore } = await setUp({ ownFiles });
  expect(openStore).toThrow(new RegExp(`^Check .*models.json: .*${fault}`, 's'));
});
