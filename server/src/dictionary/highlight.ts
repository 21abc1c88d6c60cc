import { writesSpaces, type Language, type Span } from '@wordwren/core';

import { englishBases } from './english-bases';
import { looseKey } from './word-keys';

const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;

function sharesStem(word: string, base: string, lang: Language): boolean {
  if (word === base) return true;
  if (lang === 'en') return englishBases(word).some((found) => found.word === base);
  const stemLength = Math.max(MIN_STEM_LENGTH, base.length - MAX_ENDING_LENGTH);
  return base.length >= MIN_STEM_LENGTH && word.startsWith(base.slice(0, stemLength));
}

/** Where a sentence uses a term, as written or inflected. */
export function findHighlight(
  sentence: { text: string; words: Span[] },
  term: string,
  lang: Language,
): Span | undefined {
  const { text, words } = sentence;
  if (!writesSpaces(lang)) {
    const start = text.indexOf(term);
    return start < 0 ? undefined : [start, start + term.length];
  }
  const keys = words.map((span) => looseKey(text.slice(...span), lang));
  const parts = looseKey(term, lang).split(/[ -]/);
  const findRun = (matches: (key: string, part: string) => boolean) =>
    keys.findIndex((_, first) => parts.every((part, i) => matches(keys[first + i] ?? '', part)));

  const exact = findRun((key, part) => key === part);
  const first = exact >= 0 ? exact : findRun((key, part) => sharesStem(key, part, lang));
  const [firstWord, lastWord] = [words[first], words[first + parts.length - 1]];
  return firstWord && lastWord && [firstWord[0], lastWord[1]];
}
