import type { Entry, Language, Sense } from '@wordwren/core';

export type Languages = { lang: Language; targetLang: Language };
export type LookUp = Languages & { word: string };

export type SentencePair = {
  source: string;
  target: string;
  /** How each sentence inflects its word, where the dictionary knows that. */
  sourceForm?: string;
  targetForm?: string;
};

export type FoundSense = Omit<Sense, 'examples'> & { examples: SentencePair[] };

/** An entry as a dictionary gives it, before its examples are split into words. */
export type FoundEntry = Omit<Entry, 'senses' | 'examples'> & {
  senses: FoundSense[];
  /** The exact key of the headword, form or other spelling that led to the entry. */
  foundAs: string;
};
