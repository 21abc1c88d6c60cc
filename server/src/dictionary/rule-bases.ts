import type { Language, PartOfSpeech } from '@wordwren/core';

import { englishBases } from './english-bases';
import type { FormRow } from './full/rows';

/** A headword that a typed text may stand for, and the part of speech that it would have to be. */
export type Base = FormRow & { partOfSpeech?: PartOfSpeech };

/** Learners are taught to say a noun with its article. */
const ARTICLES: Partial<Record<Language, RegExp>> = {
  en: /^(an?|the) /,
  es: /^(el|la|una?) /,
  fr: /^(le |la |l'|une? )/,
  de: /^(der|die|das|eine?) /,
  it: /^(il |lo |la |l'|un[oa]? |un')/,
  pt: /^(o|a|uma?) /,
  ca: /^(el |la |l'|una? )/,
  nl: /^(de|het|een) /,
};

const INFINITIVE_MARKERS: Partial<Record<Language, RegExp>> = {
  en: /^to /,
  ro: /^a /,
  sv: /^att /,
  da: /^at /,
  nb: /^å /,
  is: /^að /,
};

const RESPELLINGS: Partial<Record<Language, (text: string) => string>> = {
  // Wiktionary files most words under their American spelling.
  en: (text) =>
    text
      .replace(/^a (?=(hundred|thousand|[bm]illion)$)/, '')
      .replace(/(?<=\w{3})our/, 'or')
      .replace(/(?<=\w{3}[iy])s(?=e$|ation)/, 'z')
      .replace(/(?<=\w{2})tre$/, 'ter'),
  de: (text) => text.replace(/(?<=[aou])e/g, '\u0308').normalize('NFC'),
};

/** The bases of an exact key that can be worked out with no list of forms. */
export function ruleBases(form: string, lang: Language): Base[] {
  const bases: Omit<Base, 'form'>[] = [
    { base: RESPELLINGS[lang]?.(form) ?? form, inflected: false },
    { base: form.replace(ARTICLES[lang] ?? '', ''), inflected: true, partOfSpeech: 'noun' },
    {
      base: form.replace(INFINITIVE_MARKERS[lang] ?? '', ''),
      inflected: false,
      partOfSpeech: 'verb',
    },
    ...(lang === 'en' ? englishBases(form) : []).map((found) => ({ ...found, inflected: true })),
  ];
  return bases.filter(({ base }) => base !== form).map((found) => ({ ...found, form }));
}
