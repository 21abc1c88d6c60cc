import type { Entry, Translation, TranslationQuery } from '@wordwren/core';
import { useState } from 'react';

import {
  findListed,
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

/** Lets the user choose which sense of an answer is the result. */
export function useMeanings({ query, translation, entries }: Answer): Meanings {
  const [picked, choose] = useState<Choice>();
  const listed = translation && findListed(query, translation, entries);
  const choice = picked && entries.includes(picked.entry) ? picked : listed;
  const result = choice
    ? resultOfChoice(query, choice)
    : translation && resultOfTranslation(query, translation);

  return { query, entries, unlisted: listed ? undefined : translation, choice, result, choose };
}
