import { transliterate } from 'transliteration';

import { capitaliseLike } from '../capitals';

const WORD = /[\p{Script=Cyrillic}\p{Script=Greek}]+/gu;

/** Takes a language's own spellings as patterns, applied in order before the letter-by-letter table. */
function alphabetReader(spellings: Record<string, string>): (text: string) => string {
  const rules = Object.entries(spellings).map(([pattern, latin]) => ({
    pattern: new RegExp(pattern, 'gu'),
    latin,
  }));
  const readWord = (word: string) =>
    rules
      .reduce((text, rule) => text.replace(rule.pattern, rule.latin), word)
      .replace(WORD, (rest) => transliterate(rest));
  return (text) =>
    text.replace(WORD, (word) => capitaliseLike(word, readWord(word.toLowerCase()), 'en'));
}

// prettier-ignore
export const readRussian = alphabetReader({
  '(?<=[ео])(?<!мно|стро|доро|^о)г(?=о$|одня)': 'v',
  '(?<=^|[аеёиоуыэюяъь])е': 'ye', '(?<=[жчшщ])ё': 'o', '[ъь]': '',
  ё: 'yo', й: 'y', х: 'kh', ц: 'ts', щ: 'shch', ы: 'y', ю: 'yu', я: 'ya',
});

// prettier-ignore
export const readUkrainian = alphabetReader({
  ьо: 'yo', ь: '', г: 'h', ґ: 'g', є: 'ye', и: 'y', і: 'i', ї: 'yi', '^й': 'y', й: 'i', х: 'kh',
  ц: 'ts', щ: 'shch', ю: 'yu', я: 'ya',
});

// prettier-ignore
export const readBulgarian = alphabetReader({
  й: 'y', х: 'h', ц: 'ts', щ: 'sht', ъ: 'ă', ь: 'y', ю: 'yu', я: 'ya',
});

// prettier-ignore
export const readSerbian = alphabetReader({
  ђ: 'đ', ж: 'ž', ј: 'j', љ: 'lj', њ: 'nj', ћ: 'ć', х: 'h', ц: 'c', ч: 'č', џ: 'dž', ш: 'š',
});

// prettier-ignore
const readGreekWords = alphabetReader({
  '(?<=[αε])υ(?=[θκξπστφχψς]|$)': 'f', '(?<=[αε])ύ(?=[θκξπστφχψς]|$)': '\u0301f',
  '(?<=[αε])υ': 'v', '(?<=[αε])ύ': '\u0301v', ου: 'ou', ού: 'oú', αι: 'e', 'αί|έ': 'é',
  '[εο]ι|[ιηυϊϋ]': 'i', '[εο]ί|[ήίύΐΰ]': 'í', '[όώ]': 'ó', ά: 'á', ε: 'e', ω: 'o',
  '^μπ': 'b', '^ντ': 'd', '^γκ': 'g', μπ: 'mb', ντ: 'nd', 'γ[γκ]': 'ng', 'γ(?=[ξχ])': 'n',
  'γ(?=[eéií])': 'y', β: 'v', ξ: 'x', φ: 'f', χ: 'ch',
});

export function readGreek(text: string): string {
  return readGreekWords(text).replaceAll(';', '?');
}
