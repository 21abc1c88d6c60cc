import {
  couldBeHeadword,
  type Entry,
  type Language,
  type Translation,
  type TranslationQuery,
} from '@wordwren/core';
import { LRUCache } from 'lru-cache';

import type { ModelServer } from '../engines/model-server/model-server';
import type { Infrastructure } from '../infrastructure';
import type { FoundEntry, LookUp } from './found-entry';
import { fullEntries, isImportedWord } from './full/full-entries';
import { withExamples } from './full/with-examples';
import { createEntryGenerator } from './generated-entries';
import { createBackgroundImport } from './import/background-import';
import { mergeEntries } from './merge-entries';
import { presentEntry } from './present-entry';
import { starterEntries } from './starter/starter-entries';
import { exactKey } from './word-keys';

/** Learners mostly look up the same words. These expire, so that a new import comes through. */
const RECENT_WORDS = { max: 5000, ttl: 10 * 60_000 };

type DictionaryAnswer = Omit<Translation, 'warnings' | 'words' | 'suggestedSourceLang'>;

export type Dictionary = {
  /** The everyday translation of a word or set phrase: the first of its first entry. */
  translate(query: TranslationQuery): Promise<DictionaryAnswer | null>;
  /** Whether the text is a word of the language, in any form. */
  knows(text: string, lang: Language): Promise<boolean>;
  entries(lookUp: LookUp, signal?: AbortSignal): Promise<Entry[]>;
  /** Whether this server is yet to finish importing the language's full dictionary. */
  isImporting(lang: Language): boolean;
};

/** A base's translation is not the translation of its inflected form. */
function answerOf([entry]: FoundEntry[]): DictionaryAnswer | null {
  const sense = entry?.senses[0];
  const translation = sense?.translations[0];
  if (!entry || !translation || entry.inflectedForm) return null;
  return {
    translatedText: translation.text,
    origin: entry.origin === 'starter' ? 'starter' : 'dictionary',
    reading: translation.reading,
    gender: translation.gender,
    sourceReading: entry.reading,
    sourceGender: entry.gender,
    viaEnglish: sense.viaEnglish,
  };
}

/** Nothing outranks a starter word that is spelt as typed, so it needs no database. */
function starterAnswer(starter: FoundEntry[], { word, lang }: LookUp): DictionaryAnswer | null {
  const typed = exactKey(word, lang);
  return answerOf(starter.filter(({ foundAs }) => foundAs === typed));
}

export function createDictionary(
  infrastructure: Infrastructure,
  modelServer: ModelServer | null,
): Dictionary {
  const { db } = infrastructure;
  const { importIfMissing, isImporting } = createBackgroundImport(infrastructure);
  const generate = modelServer && createEntryGenerator(modelServer);
  const recentEntries = new LRUCache<string, Entry[]>(RECENT_WORDS);

  return {
    isImporting,

    async translate({ text: word, sourceLang: lang, targetLang }) {
      [lang, targetLang].forEach(importIfMissing);
      const lookUp = { word, lang, targetLang };
      const starter = starterEntries(lookUp);
      return (
        starterAnswer(starter, lookUp) ??
        answerOf(mergeEntries(starter, await fullEntries(db, lookUp), lookUp))
      );
    },

    async knows(word, lang) {
      const isStarterWord = starterEntries({ word, lang, targetLang: 'en' }).length > 0;
      return isStarterWord || isImportedWord(db, word, lang);
    },

    async entries(lookUp, signal) {
      const { word, lang, targetLang } = lookUp;
      [lang, targetLang].forEach(importIfMissing);
      if (lang === targetLang || !couldBeHeadword(word)) return [];
      const key = `${lang} ${targetLang} ${word}`;
      const kept = recentEntries.get(key);
      if (kept) return kept;

      const full = await withExamples(db, await fullEntries(db, lookUp), lookUp);
      const listed = mergeEntries(starterEntries(lookUp), full, lookUp);
      const found = listed.length === 0 && generate ? await generate(lookUp, signal) : listed;
      const entries = await Promise.all(found.map((entry) => presentEntry(entry, targetLang)));
      // Any other answer may change the moment that an import ends.
      if (full.length > 0) recentEntries.set(key, entries);
      return entries;
    },
  };
}
