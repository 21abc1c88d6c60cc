import type { Gender } from '../dictionary';
import type { Language } from '../languages';
import type { ProfileLanguages } from '../profile';
import type { CardText } from './card';

export type CardSide = {
  text: string;
  lang: Language;
  reading?: string;
  gender?: Gender;
  /** The example sentence in this side's language. */
  example?: string;
};

/** Something that can be saved: the front was looked up, and the back is its translation. */
export type CardDraft = { front: CardSide; back: CardSide };

export function studiedLanguage(
  frontLang: Language,
  backLang: Language,
  { nativeLang, targetLang }: ProfileLanguages,
): Language {
  if (frontLang === targetLang || backLang === targetLang) return targetLang;
  return frontLang === nativeLang ? backLang : frontLang;
}

/** The side that audio speaks. */
export function studiedText({ front, back, frontLang, lang }: CardText): string {
  return lang === frontLang ? front : back;
}

/** The side that explains the studied one. */
export function knownSide({ front, back, frontLang, backLang, lang }: CardText): CardSide {
  return lang === frontLang ? { text: back, lang: backLang } : { text: front, lang: frontLang };
}

export function toCardText({ front, back }: CardDraft, learner: ProfileLanguages): CardText {
  const lang = studiedLanguage(front.lang, back.lang, learner);
  const [studied, known] = lang === front.lang ? [front, back] : [back, front];
  return {
    front: front.text,
    back: back.text,
    frontLang: front.lang,
    backLang: back.lang,
    lang,
    reading: studied.reading?.trim() || null,
    gender: studied.gender ?? null,
    exampleSource: studied.example?.trim() || null,
    exampleTarget: known.example?.trim() || null,
  };
}
