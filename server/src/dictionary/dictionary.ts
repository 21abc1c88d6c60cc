import type { Language, Translation, TranslationQuery } from '@wordwren/core';

import type { ModelServer } from '../engines/model-server/model-server';
import type { Infrastructure } from '../infrastructure';

export type DictionaryAnswer = Omit<Translation, 'warnings' | 'words' | 'suggestedSourceLang'>;

export type Dictionary = {
  /** The everyday translation of a word or set phrase. */
  translate(query: TranslationQuery): Promise<DictionaryAnswer | null>;
  /** Whether the text is a word of the language, in any form. */
  knows(text: string, lang: Language): Promise<boolean>;
};

export function createDictionary(
  _infrastructure: Infrastructure,
  _modelServer: ModelServer | null,
): Dictionary {
  return { translate: async () => null, knows: async () => false };
}
