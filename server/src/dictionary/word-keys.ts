import type { Language } from '@wordwren/core';

// Hebrew points, Arabic vowels and tatweel, and the stress marks of Cyrillic vowels.
const OPTIONAL_MARKS =
  /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u0652\u0670]|\u0640|(?<=[аеиоуыэюяіїєър])[\u0300\u0301\u0304\u030F\u0311]+/gu;
const EDGE_PUNCTUATION = /^[\p{P}\s]+|[\p{P}\s]+$/gu;
const ACCENTS = /[\u0300-\u036F\u0653-\u0655]/gu;
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'gu');

/** The word as it is written outside dictionaries. */
export function withoutOptionalMarks(text: string): string {
  return text.normalize('NFD').replace(OPTIONAL_MARKS, '').normalize('NFC');
}

/** Equal for texts that differ only in case, width, spacing, end punctuation or optional marks. */
export function exactKey(text: string, lang: Language): string {
  const tidy = text.normalize('NFKC');
  return withoutOptionalMarks(lang === 'tr' ? tidy.toLocaleLowerCase(lang) : tidy.toLowerCase())
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\s,]+/g, ' ')
    .replace(EDGE_PUNCTUATION, '');
}

/** Also equal for a word typed without its accents. */
export function looseKey(text: string, lang: Language): string {
  return exactKey(text, lang)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
