import { z } from 'zod';

/** ISO 15924 codes. */
export type Script =
  | 'Latn'
  | 'Cyrl'
  | 'Grek'
  | 'Arab'
  | 'Hebr'
  | 'Deva'
  | 'Beng'
  | 'Taml'
  | 'Thai'
  | 'Hans'
  | 'Jpan'
  | 'Kore';

// prettier-ignore
export const LANGUAGES = [
  'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'fi', 'is', 'pl', 'cs', 'sk',
  'sl', 'hr', 'sr', 'bg', 'ro', 'hu', 'el', 'tr', 'ru', 'uk', 'lt', 'lv', 'et', 'ca', 'ar',
  'he', 'fa', 'hi', 'bn', 'ur', 'ta', 'th', 'vi', 'id', 'ms', 'tl', 'zh', 'ja', 'ko', 'sw',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** A language code, whatever its case or spaces. */
export const languageSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(LANGUAGES, 'is not a supported language code'));

// prettier-ignore
const NON_LATIN_SCRIPTS: Partial<Record<Language, Script>> = {
  sr: 'Cyrl', bg: 'Cyrl', ru: 'Cyrl', uk: 'Cyrl', el: 'Grek', ar: 'Arab', fa: 'Arab', ur: 'Arab',
  he: 'Hebr', hi: 'Deva', bn: 'Beng', ta: 'Taml', th: 'Thai', zh: 'Hans', ja: 'Jpan', ko: 'Kore',
};

export function scriptOf(lang: Language): Script {
  return NON_LATIN_SCRIPTS[lang] ?? 'Latn';
}

export function directionOf(lang: Language): 'ltr' | 'rtl' {
  return ['Arab', 'Hebr'].includes(scriptOf(lang)) ? 'rtl' : 'ltr';
}

export function writesSpaces(lang: Language): boolean {
  return !['Hans', 'Jpan', 'Thai'].includes(scriptOf(lang));
}
