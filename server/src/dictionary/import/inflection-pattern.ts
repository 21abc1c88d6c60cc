import type { Language, PartOfSpeech } from '@wordwren/core';

import { tally } from '../collections';
import type { Corpus } from './corpus';
import type { PairTable } from './pair-table';

const REGULAR_FROM = 6;
const PREFIXING_LANGUAGES: Language[] = ['ar', 'he', 'fa', 'de', 'nl', 'id', 'ms', 'sw', 'tl'];
const MAX_PREFIX_LENGTH = 3;
const MIN_STEM_LENGTH = 3;
/** How many letters an inflection may take off a word's end, and how many it may add. */
const ENDINGS: Partial<Record<PartOfSpeech, { dropped: number; added: number }>> = {
  verb: { dropped: 4, added: 6 },
  noun: { dropped: 1, added: 4 },
  adjective: { dropped: 2, added: 3 },
};

/** Describes the change from a word to a token, as in `verb - -ar +aba`. */
export function patternOf(
  form: string,
  base: string,
  part: PartOfSpeech,
  lang: Language,
): string | undefined {
  const limits = ENDINGS[part];
  const start = form.indexOf(base.slice(0, lang === 'ko' ? 1 : MIN_STEM_LENGTH));
  const maxStart = PREFIXING_LANGUAGES.includes(lang) ? MAX_PREFIX_LENGTH : 0;
  if (!limits || form === base || start < 0 || start > maxStart) return undefined;

  let stemLength = 0;
  while (stemLength < base.length && base[stemLength] === form[start + stemLength]) stemLength++;
  const [dropped, added] = [base.slice(stemLength), form.slice(start + stemLength)];
  if (dropped.length > limits.dropped || added.length > limits.added) return undefined;
  return `${part} ${form.slice(0, start)}- -${dropped} +${added}`;
}

/** The patterns that many of the sentences' known forms follow. */
export function regularPatterns({ vocabulary, lang }: Corpus, { words }: PairTable): Set<string> {
  const patterns = [...vocabulary.tokens.values()].flatMap(({ key, bases }) =>
    bases.flatMap((base) => {
      const pair = words.get(base)?.pairs[0];
      return (pair && patternOf(key, pair.word.key, pair.partOfSpeech, lang)) ?? [];
    }),
  );
  const common = [...tally(patterns)].filter(([, count]) => count >= REGULAR_FROM);
  return new Set(common.map(([pattern]) => pattern));
}
