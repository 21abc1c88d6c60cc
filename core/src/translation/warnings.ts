import type { TranslationWarning } from './contracts';
import { hasStuckRepeat } from './stuck-repeat';

/** Stands where a model could not write a character. */
export const LOST_CHARACTER = '\uFFFD';

/** 1,250,300 with any of the usual separators, or India's 12,50,300. */
const GROUPED_NUMBER = /(?<!\d)[1-9]\d{0,2}(?:,\d\d)*([.,'’٬ ])\d{3}(?:\1\d{3})*(?!\d)/g;
const INDIC_DIGIT = /[०-९০-৯௦-௯]/;

/** The digits of each script here are a row of code points that starts at …0 or …6 in hex. */
function toAsciiDigit(digit: string): string {
  const zero = INDIC_DIGIT.test(digit) ? 6 : 0;
  return String((digit.charCodeAt(0) % 16) - zero);
}

/** Each run of digits, whatever its script and grouping. Zeros after a decimal point count. */
function numbersIn(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(GROUPED_NUMBER, (number) => number.replace(/\D/g, ''))
    .replace(/(?<!\d[.,:٫]?)0+(?=\d)/g, '');
  return plain.match(/\d+/g) ?? [];
}

/** A translation may add digits, as when "May" becomes 5月, but may lose none. */
function losesNumbers(source: string, translation: string): boolean {
  const given = numbersIn(source);
  const kept = numbersIn(translation);
  const count = (numbers: string[], wanted: string) =>
    numbers.filter((number) => number === wanted).length;
  return given.some((number) => count(kept, number) < count(given, number));
}

function lettersOf(text: string): string {
  return text.toLowerCase().replace(/\P{L}/gu, '');
}

/** The signs that an engine got a sentence wrong. */
export function warningsFor(source: string, translation: string): TranslationWarning[] {
  const warnings: TranslationWarning[] = [];
  if (losesNumbers(source, translation)) warnings.push('numbers-changed');
  if (hasStuckRepeat(translation) && !hasStuckRepeat(source)) warnings.push('repetition');
  if (lettersOf(source) === lettersOf(translation)) warnings.push('untranslated');
  if (translation.includes(LOST_CHARACTER)) warnings.push('characters-lost');
  return warnings;
}
