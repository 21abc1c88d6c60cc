import { writesSpaces, type Language, type Span } from '@wordwren/core';

import { japaneseWords } from './japanese';

const LETTERS = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}\u00AD]|\u200C|\u200D|(?<=[א-ת])['׳])*`;
/** As in "don't", "col·legi", "tv:n", "1,250" and Hebrew abbreviations. */
const INNER_MARK = String.raw`(?<!\d)['’.·:״]|(?<=\d)[.,](?=\d)|(?<=[א-ת])"(?=[א-ת])`;
const NUMBER_BEFORE_KOREAN = String.raw`\d+(?=\p{sc=Hang})`;
const WORD = new RegExp(`${NUMBER_BEFORE_KOREAN}|${LETTERS}(?:(?:${INNER_MARK})${LETTERS})*`, 'gu');

const ELIDING_LANGUAGES: Language[] = ['fr', 'it', 'ca'];
const ELIDED_WORD = /(?:[cdjlmnst]|(?:jus|lors|puis)?qu|un|(?:a|da|de|ne|su|que)ll|quest|dov)['’]/;
const WORD_OR_ELIDED = new RegExp(`${ELIDED_WORD.source}|${WORD.source}`, 'giu');

// It knows Chinese and Thai words whatever its locale, but is too slow to use where spaces will do.
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** A Chinese or Thai text cut at word breaks, with its spaces and punctuation. */
export function segmentSpans(text: string): Span[] {
  return Array.from(segmenter.segment(text), ({ index, segment }) => [
    index,
    index + segment.length,
  ]);
}

/** Where the words and numbers of a text are, and perhaps its punctuation. */
export async function splitPieces(text: string, lang: Language): Promise<Span[]> {
  if (lang === 'ja') return (await japaneseWords(text)).map(({ span }) => span);
  if (!writesSpaces(lang)) return segmentSpans(text);
  const pattern = ELIDING_LANGUAGES.includes(lang) ? WORD_OR_ELIDED : WORD;
  return Array.from(text.matchAll(pattern), ({ index, 0: word }) => [index, index + word.length]);
}

/** Where the words of a text are. Numbers, emoji and punctuation are not words. */
export async function splitWords(text: string, lang: Language): Promise<Span[]> {
  return (await splitPieces(text, lang)).filter((span) => hasLetters(text.slice(...span)));
}
