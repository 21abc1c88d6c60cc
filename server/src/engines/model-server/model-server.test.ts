import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createEngineHost } from '@/test/support/engine-host';
import { completion, startMockModelServer } from '@/test/support/mock-model-server';

import { createModelServer } from './model-server';
import { toReplySchema } from './reply';

const GOOD_REPLY = '{"translation":"hola"}';
const REQUEST = {
  prompt: 'translate',
  values: { source: 'English', target: 'Spanish' },
  messages: [{ role: 'user', content: 'hello {{target}}' }],
  reply: z.object({ translation: z.string() }),
  maxTokens: 50,
};

async function setUp(respond, { path = '', ...settings } = {}) {
  const mock = await startMockModelServer(respond);
  const client = createModelServer(
    createEngineHost({ MODEL_SERVER_URL: mock.url + path, ...settings }),
  );
  return { ...mock, ask: (request = {}) => client.ask({ ...REQUEST, ...request }) };
}

const says = (content, finishReason) => (response) =>
  response.json(completion(content, finishReason));
const refuses = (status) => (response) => response.status(status).json({ error: { code: status } });

test('there is no client without an address', () => {
  expect(createModelServer(createEngineHost())).toBeNull();
});

test("it sends the prompt, the reply's shape and the user's text as it was", async () => {
  const { ask, requests } = await setUp(says(GOOD_REPLY), {
    MODEL_SERVER_MODEL: 'gemma',
    MODEL_SERVER_KEY: 'secret',
  });
  expect(await ask()).toEqual({ translation: 'hola' });

  const [{ headers, body }] = requests;
  expect(headers.authorization).toBe('Bearer secret');
  expect(body).toMatchObject({ model: 'gemma', max_tokens: 50, reasoning_effort: 'none' });
  expect(body.messages[0].content).toContain('from English into Spanish');
  expect(body.messages[0].content).toContain(
    JSON.stringify(body.response_format.json_schema.schema),
  );
  expect(body.messages[1]).toEqual({ role: 'user', content: 'hello {{target}}' });
});

test.each(['/', '/v1', '/v1/'])('the address may end in %s', async (path) => {
  const { ask } = await setUp(says(GOOD_REPLY), { path });
  expect(await ask()).toEqual({ translation: 'hola' });
});

test('a reply in a Markdown fence is read', async () => {
  const { ask } = await setUp(says('```json\n' + GOOD_REPLY + '\n```\n'));
  expect(await ask()).toEqual({ translation: 'hola' });
});

test.each([
  ['is loading', refuses(503), 'engine_loading', 'loading'],
  ['is overloaded', refuses(429), 'engine_busy', 'busy'],
  ['refuses the key', refuses(401), 'engine_failed', 'MODEL_SERVER_KEY'],
  ['lacks the model', refuses(404), 'engine_failed', 'MODEL_SERVER_MODEL'],
  ['runs out of context', refuses(400), 'engine_failed', 'failed'],
  ['cuts its reply off', says(GOOD_REPLY, 'length'), 'engine_failed', 'cut off'],
  ['sends bad JSON', says('{"translation":'), 'engine_failed', 'malformed'],
  ['sends another shape', says('{"translation":5}'), 'engine_failed', 'malformed'],
  ['sends no content', says(null), 'engine_failed', 'malformed'],
  ['sends a web page', (response) => response.send('<html>'), 'engine_failed', 'malformed'],
  ['hangs up', (response) => response.destroy(), 'engine_failed', 'cannot be reached'],
])('a server that %s gets one try and a clear error', async (_name, respond, code, words) => {
  const { ask, requests } = await setUp(respond);
  await expect(ask()).rejects.toMatchObject({ code, message: expect.stringContaining(words) });
  expect(requests).toHaveLength(1);
});

test.each([
  ['before', () => {}],
  ['after', (response) => response.type('json').write('{')],
])('a server that stalls %s its headers times out', async (_name, respond) => {
  const { ask } = await setUp(respond);
  await expect(ask({ timeoutMs: 300 })).rejects.toMatchObject({ code: 'engine_timeout' });
});

test('a caller who leaves ends the request', async () => {
  const { ask, requests } = await setUp(() => {});
  const caller = new AbortController();
  const reply = ask({ signal: caller.signal });
  await vi.waitUntil(() => requests.length > 0, 50_000);
  caller.abort();
  await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
  await vi.waitUntil(() => requests[0].socket.destroyed, 50_000);
});

test('the schema leaves out what makes llama.cpp drop its grammar', () => {
  const reply = z.object({
    long: z.string().max(2000),
    short: z.string().max(80),
    year: z.string().regex(/^\d+$/),
  });
  expect(toReplySchema(reply).properties).toEqual({
    long: { type: 'string' },
    short: { type: 'string', maxLength: 80 },
    year: { type: 'string' },
  });
});
