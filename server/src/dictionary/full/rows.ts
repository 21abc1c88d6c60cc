import type { Gender, PartOfSpeech } from '@wordwren/core';

import type { Scores } from '../ranking';

export type PairRow = Scores & {
  english: string;
  word: string;
  partOfSpeech: PartOfSpeech;
  gender: Gender | null;
  reading: string | null;
  senses: string[];
  definition: string | null;
  synonyms: string[];
  englishSynonyms: string[];
  exampleIds: number[];
};

/** `form` is an exact key. */
export type FormRow = { form: string; base: string; inflected: boolean };

export type SentenceRow = {
  id: number;
  english: string;
  text: string;
  forms: Record<string, string>;
};
