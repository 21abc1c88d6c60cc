import type { Language } from './languages';

// NFKC on the whole text would also flatten superscripts, which carry meaning.
const WIDTH_AND_PRESENTATION_FORMS = /[\uFB00-\uFDFF\uFE70-\uFEFC\uFF01-\uFFEE]+/g;
// The joiners U+200C and U+200D stay: they change the spelling in Persian and Indic scripts.
const INVISIBLE_MARKS =
  /[\uFE00-\uFE0F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const CURLY_APOSTROPHES = /[‘’ʼ]/g;

// Signs such as the # of "C#" and the hyphen of "-ing" belong to the word.
const SENTENCE_MARKS = '[ .,;:!?¡¿…·。、،؛؟۔।॥"“”„«»「」]+';
const END_PUNCTUATION = new RegExp(`^${SENTENCE_MARKS}|${SENTENCE_MARKS}$`, 'g');

// Bulgarian ѝ ("her") is a word of its own, so its accent stays when it stands alone.
const CYRILLIC_STRESS = /(?<=[а-џ]\u0308?)(?:\u0301|\u0300(?=[а-џ])|(?<=[а-џ]{2})\u0300)/g;
const HEBREW_POINTS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]/g;
const ARABIC_VOWELS = /[\u064B-\u0652\u0670\u0640]/g;

const ACCENTS = /[\u0300-\u036F]/g;
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ',
};

/** Evens out what a reader cannot see: Unicode form, width, spaces and apostrophes. */
export function visibleForm(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(WIDTH_AND_PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'))
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function lowerCase(text: string, lang?: Language): string {
  const dotless = lang === 'tr' ? text.replaceAll('I', 'ı') : text;
  return dotless.replaceAll('İ', 'i').toLowerCase();
}

/** Takes lower-case text, and returns it decomposed. */
export function withoutOptionalMarks(text: string): string {
  return text
    .normalize('NFD')
    .replace(CYRILLIC_STRESS, '')
    .replace(HEBREW_POINTS, '')
    .replace(ARABIC_VOWELS, '');
}

/** Equal for texts that differ only in case, end punctuation, or optional stress and vowel marks. */
export function matchKey(text: string, lang?: Language): string {
  const visible = visibleForm(text);
  const word = withoutOptionalMarks(lowerCase(visible, lang)).replace(END_PUNCTUATION, '');
  return word.normalize('NFC') || visible;
}

/** The form in which cards and history are searched: without case or accents. */
export function searchForm(text: string): string {
  const unaccented = withoutOptionalMarks(lowerCase(visibleForm(text))).replace(ACCENTS, '');
  return unaccented.replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
