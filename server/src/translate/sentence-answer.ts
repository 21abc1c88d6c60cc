import type { Translation } from '@wordwren/core';

export type SentenceAnswer = Pick<Translation, 'translatedText' | 'origin' | 'warnings'>;

/** Answers by the sentence that they translate. */
export type SentenceAnswers = Map<string, SentenceAnswer>;
