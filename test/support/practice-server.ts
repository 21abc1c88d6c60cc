import { afterAll, beforeEach } from 'vitest';

import { createModelServer } from '../../server/src/engines/model-server/model-server';
import { completion, startMockModelServer } from './mock-model-server';
import { startTestServer } from './test-server';

const IMPATIENT_MS = 50;

/** The ways in which a model server fails, each with the code that the API then gives. */
export const MODEL_FAILURES = [
  { failure: 'loading', code: 'engine_loading', respond: (response) => response.sendStatus(503) },
  {
    failure: 'a refusal',
    code: 'engine_failed',
    respond: (response) => response.json(completion(null)),
  },
  {
    failure: 'bad JSON',
    code: 'engine_failed',
    respond: (response) => response.json(completion('Sure!')),
  },
  {
    failure: 'a cut-off reply',
    code: 'engine_failed',
    respond: (response) => response.json(completion('{"te', 'length')),
  },
  { failure: 'a timeout', code: 'engine_timeout', respond: () => {}, timeoutMs: IMPATIENT_MS },
];

export function replying(reply) {
  return { respond: (response) => response.json(completion(JSON.stringify(reply))) };
}

/** A server for one test file. Its real model client meets a mock, which each test starts on `usualReply`. */
export async function startPracticeServer(usualReply) {
  let ask;
  const server = await startTestServer({
    replace: () => ({ modelServer: { ask: (request) => ask(request) } }),
  });

  /** Returns the requests that the mock will get. */
  async function setModel({ respond, timeoutMs }) {
    const { url, requests } = await startMockModelServer(respond);
    const client = createModelServer({ settings: { MODEL_SERVER_URL: url } });
    ask = (request) => client.ask({ ...request, timeoutMs });
    return requests;
  }

  beforeEach(async () => {
    server.clock.set('2027-03-10T12:00:00Z');
    await setModel(replying(usualReply));
  });
  afterAll(server.close);
  return { ...server, setModel };
}

export async function xpOf({ http }) {
  return (await http.get('/progress').expect(200)).body.todayXp;
}
