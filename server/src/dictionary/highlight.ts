import { scriptOf, writesSpaces, type Language, type Span } from '@wordwren/core';

import { englishBases } from './english-bases';
import { looseKey, SPACED_WORD } from './word-keys';

const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;
const JAPANESE_ENDING = /(?<=.)(する|[うくぐすつぬぶむるいな])$/;

type Matcher = (word: string, base: string) => boolean;

function sharesStem(word: string, base: string): boolean {
  const stemLength = Math.max(MIN_STEM_LENGTH, base.length - MAX_ENDING_LENGTH);
  return base.length >= MIN_STEM_LENGTH && word.startsWith(base.slice(0, stemLength));
}

function isEnglishForm(word: string, base: string): boolean {
  return englishBases(word).some((found) => found.base === base);
}

/** The strictest test first. */
function matchersFor(lang: Language): Matcher[] {
  const isSame: Matcher = (word, base) => word === base;
  // Lemmatising is slow, and only a few forms such as "went" begin with another letter.
  if (lang === 'en')
    return [
      isSame,
      (word, base) => word[0] === base[0] && isEnglishForm(word, base),
      isEnglishForm,
    ];
  if (lang === 'ko')
    return [isSame, (word, base) => word.startsWith(base.replace(/(?<=.)하?다$/, ''))];
  // These join their articles and prepositions to the word.
  if (['Arab', 'Hebr'].includes(scriptOf(lang)))
    return [isSame, (word, base) => word.includes(base), sharesStem];
  return [isSame, sharesStem];
}

function findUnspaced(sentence: string, term: string): Span | undefined {
  const found = [term, term.replace(JAPANESE_ENDING, '')].find((text) => sentence.includes(text));
  return found ? [sentence.indexOf(found), sentence.indexOf(found) + found.length] : undefined;
}

/** Where a sentence uses a term, as written or inflected. */
export function findHighlight(sentence: string, term: string, lang: Language): Span | undefined {
  if (!writesSpaces(lang)) return findUnspaced(sentence, term);
  const words = Array.from(sentence.matchAll(SPACED_WORD));
  const keys = words.map(([word]) => looseKey(word));
  const parts = term.match(SPACED_WORD)?.map(looseKey) ?? [];

  for (const matches of matchersFor(lang)) {
    const start = keys.findIndex((_, place) =>
      parts.every((part, offset) => {
        const key = keys[place + offset] ?? '';
        return key === part || matches(key, part);
      }),
    );
    const [first, last] = [words[start], words[start + parts.length - 1]];
    if (first && last) return [first.index, last.index + last[0].length];
  }
  return undefined;
}
