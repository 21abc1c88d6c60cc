import { genderSchema, PARTS_OF_SPEECH, type Gender } from '@wordwren/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { ModelServer } from '../engines/model-server/model-server';
import { languageName } from '../engines/model-server/prompt';
import { splitWords } from '../words/split-words';
import type { FoundEntry, LookUp } from './found-entry';
import { isCoarse, isGrim } from './sources/decency';
import { exactKey } from './word-keys';

const MAX_WORDS = 2;
const MAX_TOKENS = 600;
const CACHED_WORDS = 2000;

const line = z.string().trim().min(1).max(200);
const genderOrNone = z.enum([...genderSchema.options, 'none']);

const replySchema = z.object({
  senses: z
    .array(
      z.object({
        gloss: line,
        translation: line,
        translationGender: genderOrNone,
        example: z.object({ source: line, target: line }),
      }),
    )
    .max(3),
  headword: line,
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  gender: genderOrNone,
});

type Generate = (lookUp: LookUp, signal?: AbortSignal) => Promise<FoundEntry[]>;

function genderOf(answer: Gender | 'none'): Gender | undefined {
  return answer === 'none' ? undefined : answer;
}

function entriesOf(reply: z.infer<typeof replySchema>, { word, lang }: LookUp): FoundEntry[] {
  const senses = reply.senses.map(({ gloss, translation, translationGender, example }) => ({
    gloss,
    translations: [{ text: translation, gender: genderOf(translationGender) }],
    synonyms: [],
    examples: Object.values(example).some((text) => isCoarse(text) || isGrim(text))
      ? []
      : [example],
  }));
  if (senses.length === 0) return [];

  const foundAs = exactKey(word, lang);
  return [
    {
      word: reply.headword,
      lang,
      partOfSpeech: reply.partOfSpeech,
      gender: genderOf(reply.gender),
      inflectedForm: exactKey(reply.headword, lang) === foundAs ? undefined : foundAs,
      origin: 'generated',
      senses,
      synonyms: [],
      foundAs,
    },
  ];
}

/** Asks the model server for the entry of a word that no dictionary has. */
export function createEntryGenerator(modelServer: ModelServer): Generate {
  const cache = new LRUCache<string, FoundEntry[]>({ max: CACHED_WORDS });

  return async (lookUp, signal) => {
    const { word, lang, targetLang } = lookUp;
    const wordCount = (await splitWords(word, lang)).length;
    if (wordCount === 0 || wordCount > MAX_WORDS) return [];

    const key = `${lang} ${targetLang} ${exactKey(word, lang)}`;
    const cached = cache.get(key);
    if (cached) return cached;

    const reply = await modelServer.ask({
      prompt: 'dictionary-entry',
      values: { language: languageName(lang), targetLanguage: languageName(targetLang) },
      messages: [{ role: 'user', content: word }],
      reply: replySchema,
      maxTokens: MAX_TOKENS,
      temperature: 0,
      signal,
    });
    const entries = entriesOf(reply, lookUp);
    cache.set(key, entries);
    return entries;
  };
}
