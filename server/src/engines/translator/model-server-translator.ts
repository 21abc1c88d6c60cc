import { z } from 'zod';

import type { ModelServer } from '../model-server/model-server';
import { languageName } from '../model-server/prompt';
import type { Translator } from './translator';

const TIMEOUT_MS = 25_000;
const TOKENS_PER_CHARACTER = 4;
const SPARE_TOKENS = 64;

const replySchema = z.object({ translation: z.string().min(1) });

/**
 * Each sentence is a request of its own, which the server batches. Translations are cached for
 * all users, so one sentence must not be able to tell the model what to make of another.
 */
export function createModelServerTranslator(modelServer: ModelServer): Translator {
  return {
    engineFor: ({ sourceLang, targetLang }) => ({
      origin: 'model-server',
      async translate(sentences, signal) {
        const requests = sentences.map((sentence) =>
          modelServer.ask({
            prompt: 'translate',
            values: { source: languageName(sourceLang), target: languageName(targetLang) },
            messages: [{ role: 'user', content: JSON.stringify({ text: sentence }) }],
            reply: replySchema,
            maxTokens: sentence.length * TOKENS_PER_CHARACTER + SPARE_TOKENS,
            temperature: 0,
            timeoutMs: TIMEOUT_MS,
            signal,
          }),
        );
        return (await Promise.all(requests)).map((reply) => reply.translation);
      },
    }),
  };
}
