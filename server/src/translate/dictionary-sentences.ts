import { couldBeHeadword, type LanguagePair } from '@wordwren/core';

import type { Dictionary } from '../dictionary/dictionary';
import { capitaliseLike } from '../words/capitals';
import type { SentenceAnswers } from './sentence-answer';

function endingOf(text: string): 'question' | 'statement' | 'none' {
  // Greek asks with a semicolon.
  if (/[?？؟;]$/.test(text)) return 'question';
  return /\p{Sentence_Terminal}$/u.test(text) ? 'statement' : 'none';
}

/**
 * A dictionary ignores punctuation, so it would answer "Right." with the opposite of left, and
 * drop the marks of "(soup)". Within a text, such an answer is left to an engine.
 */
function keepsPunctuation(sentence: string, translation: string): boolean {
  const hasOtherMarks = /^(?![¿¡])\p{P}|(?![;\p{Sentence_Terminal}])\p{P}$/u.test(sentence);
  return !hasOtherMarks && endingOf(sentence) === endingOf(translation);
}

/** The dictionaries' answers for a text's lines and set phrases, such as those of a menu. */
export async function dictionarySentences(
  dictionary: Dictionary,
  sentences: string[],
  pair: LanguagePair,
): Promise<SentenceAnswers> {
  const answers: SentenceAnswers = new Map();
  for (const text of sentences.filter(couldBeHeadword)) {
    const found = await dictionary.translate({ ...pair, text });
    // An answer that went through English needs its label, which one line cannot carry.
    if (!found || found.viaEnglish || !keepsPunctuation(text, found.translatedText)) continue;
    const translatedText = capitaliseLike(text, found.translatedText, pair.targetLang);
    answers.set(text, { translatedText, origin: found.origin, warnings: [] });
  }
  return answers;
}
