import { z } from 'zod';

import type { Contract } from '../contract';
import { languageSchema } from '../languages';
import { localDateSchema } from '../local-date';
import { MAX_TEXT_LENGTH, userText } from '../text';

export const MAX_EXAMPLES = 3;
const MAX_HEADWORD_LENGTH = 100;

/** False for a text that no dictionary would list, even as a set phrase. */
export function couldBeHeadword(text: string): boolean {
  return text.length <= MAX_HEADWORD_LENGTH && !/[\r\n]/.test(text);
}

export const genderSchema = z.enum(['m', 'f', 'n', 'c']);
export type Gender = z.infer<typeof genderSchema>;

// prettier-ignore
export const PARTS_OF_SPEECH = [
  'noun', 'verb', 'adjective', 'adverb', 'pronoun', 'preposition', 'conjunction', 'determiner',
  'numeral', 'interjection', 'particle', 'name', 'phrase', 'other',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** The arguments of `slice` for a stretch of a text. */
export const spanSchema = z.tuple([z.int(), z.int()]);
export type Span = z.infer<typeof spanSchema>;

const termSchema = z.object({
  text: z.string(),
  gender: genderSchema.optional(),
  reading: z.string().optional(),
});
export type Term = z.infer<typeof termSchema>;

const exampleSchema = z.object({
  /** In the language of the word that was looked up. */
  source: z.string(),
  target: z.string(),
  sourceWords: z.array(spanSchema),
  targetWords: z.array(spanSchema),
  sourceHighlight: spanSchema.optional(),
  targetHighlight: spanSchema.optional(),
});
export type Example = z.infer<typeof exampleSchema>;

const senseSchema = z.object({
  /** A short definition in English; empty where the sources give none. */
  gloss: z.string(),
  /** The everyday one first. */
  translations: z.array(termSchema).min(1),
  /** Other words for this sense in the target language. */
  synonyms: z.array(z.string()),
  examples: z.array(exampleSchema).max(MAX_EXAMPLES),
  /** The English word that links the two languages where they share no sense. */
  viaEnglish: z.string().optional(),
});
export type Sense = z.infer<typeof senseSchema>;

/** One headword as one part of speech. */
const entrySchema = z.object({
  word: z.string(),
  lang: languageSchema,
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  gender: genderSchema.optional(),
  reading: z.string().optional(),
  /** Set when what was looked up is this inflected form of `word`. */
  inflectedForm: z.string().optional(),
  origin: z.enum(['starter', 'dictionary', 'generated']),
  /** The commonest first. */
  senses: z.array(senseSchema).min(1),
  /** Other words for the first sense in the headword's own language. */
  synonyms: z.array(z.string()),
  examples: z.array(exampleSchema).max(MAX_EXAMPLES),
});
export type Entry = z.infer<typeof entrySchema>;

export const lexicalContract = {
  method: 'get',
  path: '/lexical',
  access: 'public',
  input: z.object({
    word: userText(MAX_TEXT_LENGTH),
    lang: languageSchema,
    targetLang: languageSchema,
  }),
  reply: z.object({ entries: z.array(entrySchema) }),
} satisfies Contract;

const wordOfDaySchema = z.object({
  date: localDateSchema,
  lang: languageSchema,
  word: z.string(),
  gender: genderSchema.optional(),
  reading: z.string().optional(),
  translation: z.string(),
  example: z.object({ source: z.string(), target: z.string() }),
});
export type WordOfDay = z.infer<typeof wordOfDaySchema>;

/** Words in `lang`, translated into `targetLang`. */
export const wordOfDayContract = {
  method: 'get',
  path: '/word-of-day',
  access: 'public',
  input: z.object({ lang: languageSchema, targetLang: languageSchema }),
  reply: z.object({ words: z.array(wordOfDaySchema) }),
} satisfies Contract;
