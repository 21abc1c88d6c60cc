import type { Entry, Translation, TranslationQuery } from '@wordwren/core';
import { useState } from 'react';

import {
  findListed,
  findUsedIn,
  resultOfChoice,
  resultOfTranslation,
  type Choice,
  type Result,
} from './result';
import type { Answer } from './use-answer';

export type Meanings = {
  query: TranslationQuery;
  entries: Entry[];
  /** The server's translation, if it is none of the entries' own. */
  unlisted: Translation | undefined;
  /** Undefined while the unlisted translation is the result. */
  choice: Choice | undefined;
  result: Result | undefined;
  choose(choice: Choice | undefined): void;
};

/**
 * Lets the user choose which sense of an answer is the result. Until then it is the one that the
 * counterpart, a text in the target language, uses: "banco" beside "The bank is shut" is no bench.
 */
export function useMeanings({ query, translation, entries }: Answer, counterpart = ''): Meanings {
  const [picked, choose] = useState<Choice>();
  const listed = translation && findListed(entries, translation.translatedText, query.targetLang);
  const likeliest = findUsedIn(entries, counterpart, query.targetLang) ?? listed;
  const choice = picked && entries.includes(picked.entry) ? picked : likeliest;
  const result = choice
    ? resultOfChoice(query, choice)
    : translation && resultOfTranslation(query, translation);

  return { query, entries, unlisted: listed ? undefined : translation, choice, result, choose };
}
