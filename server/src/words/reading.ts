import type { Language } from '@wordwren/core';

import { withoutEmoji } from './emoji';
import {
  readBulgarian,
  readGreek,
  readRussian,
  readSerbian,
  readUkrainian,
} from './readings/alphabets';
import { readChinese, readJapanese } from './readings/characters';
import { readKorean } from './readings/korean';

type Reader = (text: string) => string | Promise<string | undefined>;

/** The other scripts leave vowels or tones unwritten, so only a dictionary knows their readings. */
const READERS: Partial<Record<Language, Reader>> = {
  zh: readChinese,
  ja: readJapanese,
  ko: readKorean,
  ru: readRussian,
  uk: readUkrainian,
  bg: readBulgarian,
  sr: readSerbian,
  el: readGreek,
};

const NON_LATIN_LETTER = /(?!\p{Script=Latin}|\p{Script=Common})\p{L}/u;

/** A text of another script in Latin letters, or nothing where that would be a guess. */
export async function readingOf(text: string, lang: Language): Promise<string | undefined> {
  if (!NON_LATIN_LETTER.test(text)) return undefined;
  const reading = await READERS[lang]?.(withoutEmoji(text).trim());
  return reading && !NON_LATIN_LETTER.test(reading) ? reading.normalize('NFC') : undefined;
}
