import { afterAll, beforeAll, expect, test } from 'vitest';

import { listenTo } from '../support/hearing';
import { startRealServer } from '../support/real-engines';

const TEXT = 'My brother lost his keys in the garden. Could you help us, please?';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server?.close());

test('the natural voice says two sentences so that the recogniser understands them', async () => {
  await server.guest.post('/tts').send({ text: TEXT, lang: 'en' }).expect('x-speaker', 'piper');
  const { missedPercent } = await listenTo(server.url, server.url, [TEXT]);
  // The voice says a text a little differently each time.
  expect(missedPercent).toBeLessThan(25);
});
