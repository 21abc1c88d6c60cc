import { matchKey, searchForm, type Language } from '@wordwren/core';

// Imported rows store these keys, so a change here needs every language imported again.

/** Ends at an apostrophe, so that "l'eau" is two words. */
export const SPACED_WORD = /(?:[\p{L}\p{M}]|\u200C)+['’]?/gu;

/** Half of all words are like this, and making keys is much of an import's or a look-up's work. */
const OWN_KEY = /^[a-z]+( [a-z]+)*$/;
const JOINERS = /\u200C|\u200D/g;
/** A following pronoun adds it, as in "το όνομά μου". */
const SECOND_GREEK_ACCENT = /[άέήίόύώ](?<=[άέήίόύώ][α-ω]+.)/g;
const HAMZA_AND_MADDA = /[\u0653-\u0655]/g;
/** Keyboards and habits differ on these. */
const ARABIC_VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** Equal for texts that differ only in case, spacing, commas, end punctuation or optional marks. */
export function exactKey(text: string, lang?: Language): string {
  if (OWN_KEY.test(text)) return text;
  return matchKey(text, lang)
    .replace(JOINERS, '')
    .replace(SECOND_GREEK_ACCENT, searchForm)
    .replaceAll(', ', ' ');
}

export function loosen(key: string): string {
  if (OWN_KEY.test(key)) return key;
  return searchForm(key)
    .replaceAll('-', '')
    .replace(HAMZA_AND_MADDA, '')
    .replace(/[ةىیک]/g, (letter) => ARABIC_VARIANTS[letter] ?? letter)
    .normalize('NFC');
}

/** Also equal for a word typed without its accents or hyphens. */
export function looseKey(text: string): string {
  return loosen(exactKey(text.toLowerCase()));
}
