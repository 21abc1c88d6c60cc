import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, type Contract } from '../contract';
import { spanSchema } from '../dictionary';
import { idSchema } from '../fields';
import { languageSchema } from '../languages';
import { userText } from '../text';
import { MAX_RECORDING_BYTES } from '../translation';

export const MAX_SPOKEN_PHRASE_LENGTH = 200;

const phraseSchema = z.object({
  text: z.string(),
  reading: z.string().nullish(),
  meaning: z.string(),
  meaningLang: languageSchema,
});
export type Phrase = z.infer<typeof phraseSchema>;

export const phrasesContract = {
  method: 'get',
  path: '/pronunciation/phrases',
  access: 'pro',
  input: z.object({ lang: languageSchema, meaningLang: languageSchema }),
  reply: z.object({ phrases: z.array(phraseSchema) }),
} satisfies Contract;

const attemptSchema = z.object({
  score: z.int(),
  transcript: z.string(),
  /** The phrase's words that were not heard. */
  mismatches: z.array(spanSchema),
  xp: z.int(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const pronunciationContract = {
  method: 'post',
  path: '/pronunciation/score',
  access: 'pro',
  input: z.object({
    id: idSchema,
    lang: languageSchema,
    phrase: userText(MAX_SPOKEN_PHRASE_LENGTH),
  }),
  upload: true,
  maxBodyBytes: MAX_RECORDING_BYTES,
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: attemptSchema,
} satisfies Contract;
