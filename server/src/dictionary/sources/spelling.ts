import {
  scriptOf,
  visibleForm,
  withoutOptionalMarks,
  type Language,
  type Script,
} from '@wordwren/core';
import { Converter } from 'opencc-js/t2cn';

const MAX_WORD_LENGTH = 80;
const EXCLAMATION_MARKS = /^[¡¿]+| *[!?！？؟。]+$/g;
const SERBO_CROATIAN_TONES = /(?<=[aeiourаеиоур])[\u0300\u0301\u0304\u030F\u0311]+/giu;
/** Affixes, patterns and leftover markup. */
const NOT_A_WORD = /^[-־]|[-־]$|[!?:+=/\\|~～*_[\]{}()<>…]|\.\.\./u;

const FOREIGN_LETTERS: Record<Script, RegExp> = {
  Latn: lettersOutside('Latn'),
  Cyrl: lettersOutside('Cyrl'),
  Grek: lettersOutside('Grek'),
  Arab: lettersOutside('Arab'),
  Hebr: lettersOutside('Hebr'),
  Deva: lettersOutside('Deva'),
  Beng: lettersOutside('Beng'),
  Taml: lettersOutside('Taml'),
  Thai: lettersOutside('Thai'),
  Hans: lettersOutside('Hani'),
  Jpan: lettersOutside('Hani', 'Hira', 'Kana'),
  Kore: lettersOutside('Hang'),
};

export const toSimplified = Converter({ from: 'tw', to: 'cn' });

function lettersOutside(...scripts: string[]): RegExp {
  const allowed = scripts.map((script) => `\\p{scx=${script}}`).join('');
  return new RegExp(`[^\\P{L}\\p{Lm}${allowed}]`, 'u');
}

export function isWrittenIn(script: Script, text: string): boolean {
  return /\p{L}/u.test(text) && !FOREIGN_LETTERS[script].test(text);
}

export function isWordOf(lang: Language, text: string): boolean {
  return (
    text.length <= MAX_WORD_LENGTH && !NOT_A_WORD.test(text) && isWrittenIn(scriptOf(lang), text)
  );
}

/** A dictionary's word as people write it. */
export function everydaySpelling(listed: string, lang: Language): string {
  const text = listed.replace(EXCLAMATION_MARKS, '');
  if (lang === 'zh') return toSimplified(text);
  if (lang === 'hr' || lang === 'sr')
    return text.normalize('NFD').replace(SERBO_CROATIAN_TONES, '').normalize('NFC');
  return visibleForm(withoutOptionalMarks(text));
}
