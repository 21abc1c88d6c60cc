import { writesSpaces } from '@wordwren/core';

import type { Meeting } from './align';
import type { Corpus } from './corpus';
import { canPlay } from './english-role';
import { patternOf, regularPatterns } from './inflection-pattern';
import type { Pair, PairTable } from './pair-table';
import type { Token } from './vocabulary';

/**
 * Examples for the English words that nothing was found to translate: "wage" inside
 * "minimum wage", or a regular form that is listed only as some other word's.
 */
export function overlookedMeetings(corpus: Corpus, table: PairTable): Meeting[] {
  const { sentences, lang } = corpus;
  if (!writesSpaces(lang)) return [];
  const met = new Set(
    table.pairs.flatMap(({ english, meetings }) => (meetings ? english.key : [])),
  );
  const regular = regularPatterns(corpus, table);
  const isFormOf = ({ word, partOfSpeech }: Pair, { key, bases }: Token) =>
    key === word.key ||
    bases.includes(word.text.toLowerCase()) ||
    regular.has(patternOf(key, word.key, partOfSpeech, lang) ?? '');

  return sentences.flatMap((sentence) =>
    sentence.englishUses
      .filter(({ word }) => !met.has(word.key))
      .flatMap((englishUse) =>
        englishUse.word.pairs.flatMap((pair) => {
          const start = sentence.tokens.findIndex((token) => isFormOf(pair, token));
          if (start < 0 || !canPlay(pair, englishUse)) return [];
          return { pair, sentence, englishUse, use: { word: pair.word, start, end: start + 1 } };
        }),
      ),
  );
}
