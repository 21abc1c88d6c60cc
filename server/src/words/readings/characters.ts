import type { IpadicFeatures } from 'kuromoji';
import { pinyin } from 'pinyin-pro';
import { isKana, toRomaji } from 'wanakana';

import { japaneseWords } from '../japanese';
import { segmentSpans } from '../split-words';

// prettier-ignore
const LATIN_PUNCTUATION: Record<string, string> = {
  '。': '.', '、': ',', '「': '“', '」': '”', '『': '“', '』': '”', '《': '“', '》': '”', '・': '',
};

// prettier-ignore
const LOANWORD_SOUNDS = {
  てぃ: 'ti', でぃ: 'di', とぅ: 'tu', どぅ: 'du', でゅ: 'dyu', ふぁ: 'fa', ふぃ: 'fi', ふぇ: 'fe',
  ふぉ: 'fo', うぃ: 'wi', うぇ: 'we', うぉ: 'wo', ゔぁ: 'va', ゔぃ: 'vi', ゔぇ: 've', ゔぉ: 'vo',
};

/** Puts spaces between the words of a script that has none. */
function spaceOut(words: string[]): string {
  return words
    .join(' ')
    .normalize('NFKC')
    .replace(/\p{P}/gu, (mark) => LATIN_PUNCTUATION[mark] ?? mark)
    .replace(/(?<=\d) ([.,:]) (?=\d)/g, '$1')
    .replace(/ +(?=[ \n.,:;!?%)”])|(?<=[\n(“]) +/g, '');
}

/** Pinyin. The text is read whole, since a character's sound depends on its neighbours. */
export function readChinese(text: string): string {
  const syllables = pinyin(text, { type: 'array' });
  const words = segmentSpans(text).map((span) =>
    syllables.splice(0, Array.from(text.slice(...span)).length).join(''),
  );
  return spaceOut(words);
}

/** 一人 is hitori and 三百 sanbyaku, but the tokeniser reads each half alone. */
function isIrregularCount(token: IpadicFeatures, next: IpadicFeatures | undefined): boolean {
  if (token.pos_detail_1 !== '数' || !next) return false;
  if (/^[人日つ]/.test(next.surface_form)) return true;
  const continuesCount = next.pos_detail_1 === '数' || next.pos_detail_2 === '助数詞';
  return continuesCount && /\p{Script=Han}/u.test(token.surface_form);
}

function toHepburn(kana: string): string {
  if (!isKana(kana)) return kana;
  const macron = '\u0304';
  return kana
    .split('ー')
    .map((part) => toRomaji(part, { customRomajiMapping: LOANWORD_SOUNDS }))
    .join(macron);
}

function spokenKana(token: IpadicFeatures): string {
  return token.surface_form === 'を' ? 'オ' : (token.pronunciation ?? token.surface_form);
}

export async function readJapanese(text: string): Promise<string | undefined> {
  const words = await japaneseWords(text.normalize('NFKC'));
  const tokens = words.flatMap((word) => word.tokens);
  if (tokens.some((token, index) => isIrregularCount(token, tokens[index + 1]))) return undefined;
  const reading = spaceOut(words.map((word) => toHepburn(word.tokens.map(spokenKana).join(''))));
  return reading.replace(/\bnani(?= d[ae])/g, 'nan');
}
