import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { createModelServer } from '@/server/src/engines/model-server/model-server';
import { createModelServerTranslator } from '@/server/src/engines/translator/model-server-translator';

import { createEngineHost } from '../support/engine-host';

const REQUEST = {
  prompt: 'translate',
  values: { source: 'English', target: 'Spanish' },
  messages: [{ role: 'user', content: '{"text":"Good morning."}' }],
  reply: z.object({ translation: z.string().max(2000), tone: z.enum(['formal', 'casual']) }),
  maxTokens: 200,
  temperature: 0,
};

// These try the protocol, and say nothing of a model's quality.
describe.runIf(process.env.MODEL_SERVER_URL)('the server at MODEL_SERVER_URL', () => {
  const connect = () => createModelServer(createEngineHost(process.env));

  test('gives a reply of the asked shape', async () => {
    expect(await connect().ask(REQUEST)).toEqual({
      translation: expect.any(String),
      tone: expect.stringMatching(/formal|casual/),
    });
  });

  test('answers each sentence of a batch', async () => {
    const pair = { sourceLang: 'en', targetLang: 'fr' };
    const engine = createModelServerTranslator(connect()).engineFor(pair);
    expect(await engine.translate(['The cat sleeps.', 'It is raining.'])).toEqual([
      expect.stringMatching(/\p{L}/u),
      expect.stringMatching(/\p{L}/u),
    ]);
  });

  test('a cut-off reply is an error', async () => {
    await expect(connect().ask({ ...REQUEST, maxTokens: 3 })).rejects.toThrow('cut off');
  });

  test('a late reply is an error', async () => {
    await expect(connect().ask({ ...REQUEST, timeoutMs: 1 })).rejects.toThrow('took too long');
  });
});
