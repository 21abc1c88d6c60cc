import { z } from 'zod';

import { MODEL_ROUTE_TIMEOUT_MS, nothing, type Contract } from '../contract';
import { genderSchema, spanSchema } from '../dictionary';
import { languageSchema } from '../languages';
import { MAX_TEXT_LENGTH, userText } from '../text';

export const MAX_RECORDING_SECONDS = 30;
export const MAX_RECORDING_BYTES = 6 * 1024 * 1024;

export const warningSchema = z.enum([
  'numbers-changed',
  'repetition',
  'untranslated',
  'characters-lost',
  'stand-in',
]);
export type TranslationWarning = z.infer<typeof warningSchema>;

const translationSchema = z.object({
  translatedText: z.string(),
  origin: z.enum([
    'starter',
    'dictionary',
    'model-server',
    'embedded-model',
    'stand-in',
    'unchanged',
  ]),
  warnings: z.array(warningSchema),
  reading: z.string().optional(),
  gender: genderSchema.optional(),
  sourceReading: z.string().optional(),
  sourceGender: genderSchema.optional(),
  /** The words of `translatedText` that can be looked up. */
  words: z.array(spanSchema),
  /** The English word that links the two languages where they share no sense. */
  viaEnglish: z.string().optional(),
  /**
   * Set when the text belongs to the target language and not to the source. If nothing can
   * translate such a text, the error `wrong_source_language` says the same.
   */
  suggestedSourceLang: languageSchema.optional(),
});
export type Translation = z.infer<typeof translationSchema>;

const translationQuerySchema = z.object({
  text: userText(MAX_TEXT_LENGTH),
  sourceLang: languageSchema,
  targetLang: languageSchema,
});
export type TranslationQuery = z.infer<typeof translationQuerySchema>;
export type LanguagePair = Omit<TranslationQuery, 'text'>;

export const translateContract = {
  method: 'post',
  path: '/translate',
  access: 'public',
  input: translationQuerySchema,
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: translationSchema,
} satisfies Contract;

/** Silence gives empty text. */
export const transcribeContract = {
  method: 'post',
  path: '/transcribe',
  access: 'public',
  input: z.object({ lang: languageSchema }),
  upload: true,
  maxBodyBytes: MAX_RECORDING_BYTES,
  timeoutMs: MODEL_ROUTE_TIMEOUT_MS,
  reply: z.object({ text: z.string() }),
} satisfies Contract;

export const languagesContract = {
  method: 'get',
  path: '/languages',
  access: 'public',
  input: nothing,
  reply: z.object({
    languages: z.array(
      z.object({
        code: languageSchema,
        speech: z.boolean(),
        voiceInput: z.boolean(),
        scan: z.boolean(),
      }),
    ),
  }),
} satisfies Contract;
