import type { Entry, Language, Sense } from '@wordwren/core';

export type LookUp = { word: string; lang: Language; targetLang: Language };

export type SentencePair = { source: string; target: string };

export type FoundSense = Omit<Sense, 'examples'> & { examples: SentencePair[] };

/** An entry as a dictionary gives it, before its examples are split into words. */
export type FoundEntry = Omit<Entry, 'senses' | 'examples'> & { senses: FoundSense[] };
