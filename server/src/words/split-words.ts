import type { Language, Span } from '@wordwren/core';

import { japaneseWords } from './japanese';

const ELIDING_LANGUAGES: Language[] = ['fr', 'it', 'ca'];
const ELIDED_WORD =
  /^(?:[cdjlmnst]|(?:jus|lors|puis)?qu|un|(?:a|da|de|ne|su|que)ll|quest|dov)['’]/i;

// Word breaks follow the script, so one segmenter serves every language.
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** The whole text cut at word breaks, with its spaces and punctuation. */
export function segmentSpans(text: string, lang: Language): Span[] {
  return Array.from(segmenter.segment(text)).flatMap(({ segment, index }): Span[] => {
    const end = index + segment.length;
    const elided = ELIDING_LANGUAGES.includes(lang) && ELIDED_WORD.exec(segment)?.[0];
    if (!elided) return [[index, end]];
    return [
      [index, index + elided.length],
      [index + elided.length, end],
    ];
  });
}

/** Where the words of a text are. Numbers, emoji and punctuation are not words. */
export async function splitWords(text: string, lang: Language): Promise<Span[]> {
  const spans =
    lang === 'ja' ? (await japaneseWords(text)).map(({ span }) => span) : segmentSpans(text, lang);
  return spans.filter((span) => hasLetters(text.slice(...span)));
}
