import type { Translation, TranslationQuery } from '@wordwren/core';

import type { Dictionary } from '../dictionary/dictionary';
import { dictionarySentences } from './dictionary-sentences';
import type { MachineSentences } from './machine-sentences';
import { joinPieces, splitIntoPieces } from './pieces';
import type { SentenceAnswer, SentenceAnswers } from './sentence-answer';

/** Among other sentences, one this short may well be a name that needs no translating. */
const MAX_NAME_LENGTH = 20;

/** A text from several sources is credited to the least certain, which comes first here. */
const ORIGINS: Translation['origin'][] = [
  'stand-in',
  'embedded-model',
  'model-server',
  'dictionary',
  'starter',
];

export type Sources = { dictionary: Dictionary; machineSentences: MachineSentences };

function summarise(answers: SentenceAnswers): Omit<SentenceAnswer, 'translatedText'> {
  const origins = Array.from(answers.values(), (answer) => answer.origin);
  const warnings = [...answers].flatMap(([sentence, answer]) => {
    const mayBeName = answers.size > 1 && sentence.length <= MAX_NAME_LENGTH;
    return answer.warnings.filter((warning) => !(mayBeName && warning === 'untranslated'));
  });
  return {
    origin: ORIGINS.find((origin) => origins.includes(origin)) ?? 'unchanged',
    warnings: [...new Set(warnings)],
  };
}

/** Translates a text sentence by sentence, keeping its line breaks, bullets and emoji. */
export async function translatePassage(
  { dictionary, machineSentences }: Sources,
  { text, ...pair }: TranslationQuery,
  signal: AbortSignal,
): Promise<SentenceAnswer> {
  const pieces = splitIntoPieces(text, pair.sourceLang);
  const sentences = [...new Set(pieces.map((piece) => piece.sentence))].filter(Boolean);

  const known = await dictionarySentences(dictionary, sentences, pair);
  const unknown = sentences.filter((sentence) => !known.has(sentence));
  const answers = new Map([...known, ...(await machineSentences(unknown, pair, signal))]);

  const translated = pieces.map((piece) => ({
    ...piece,
    sentence: answers.get(piece.sentence)?.translatedText ?? '',
  }));
  return { translatedText: joinPieces(translated, pair.targetLang), ...summarise(answers) };
}
