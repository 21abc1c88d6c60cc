import type { Language } from '@wordwren/core';

import { toSimplified } from '../dictionary/sources/spelling';
import { readSerbian } from './readings/alphabets';

const SERBIAN_LETTERS = new Map(
  Array.from('абвгдђежзијклљмнњопрстћуфхцчџш', (letter) => [readSerbian(letter), letter]),
);

function toCyrillic(text: string): string {
  return text.replace(/lj|nj|dž|\p{Script=Latin}/giu, (latin) => {
    const letter = SERBIAN_LETTERS.get(latin.toLowerCase()) ?? latin;
    return latin === latin.toLowerCase() ? letter : letter.toUpperCase();
  });
}

/** Chinese and Serbian are each written in two scripts, of which Wordwren uses one. */
export function inUsualScript(text: string, lang: Language): string {
  if (lang === 'zh') return toSimplified(text);
  return lang === 'sr' ? toCyrillic(text) : text;
}
