import type { Entry, Language, Translation, TranslationQuery } from '@wordwren/core';

import type { ModelServer } from '../engines/model-server/model-server';
import type { Infrastructure } from '../infrastructure';
import type { FoundEntry, LookUp } from './found-entry';
import { mergeEntries } from './merge-entries';
import { presentEntry } from './present-entry';
import { starterEntries } from './starter/starter-entries';

export type DictionaryAnswer = Omit<Translation, 'warnings' | 'words' | 'suggestedSourceLang'>;

export type Dictionary = {
  /** The everyday translation of a word or set phrase: the first of its first entry. */
  translate(query: TranslationQuery): Promise<DictionaryAnswer | null>;
  /** Whether the text is a word of the language, in any form. */
  knows(text: string, lang: Language): Promise<boolean>;
  entries(lookUp: LookUp, signal?: AbortSignal): Promise<Entry[]>;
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

export function createDictionary(
  _infrastructure: Infrastructure,
  _modelServer: ModelServer | null,
): Dictionary {
  const find = async (lookUp: LookUp) => mergeEntries(starterEntries(lookUp), lookUp);

  return {
    async translate({ text, sourceLang, targetLang }) {
      return answerOf(await find({ word: text, lang: sourceLang, targetLang }));
    },
    async knows(word, lang) {
      return starterEntries({ word, lang, targetLang: 'en' }).length > 0;
    },
    async entries(lookUp) {
      const found = await find(lookUp);
      return Promise.all(found.map((entry) => presentEntry(entry, lookUp.targetLang)));
    },
  };
}
