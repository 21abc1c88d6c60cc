import type { Language } from '@wordwren/core';

import type { Queryable } from '../../database/pool';
import { japaneseWords } from '../../words/japanese';
import { ruleBases, type Base } from '../rule-bases';
import { exactKey, looseKey } from '../word-keys';
import { findForms } from './queries';

const MAX_PHRASE_WORDS = 5;

/** Dictionaries file "se dio cuenta" under "darse cuenta". */
const REFLEXIVES: Partial<Record<Language, [phrase: RegExp, filedAs: string]>> = {
  es: [/^(?:me|te|se|nos|os) (\S+r)(?= |$)/, '$1se'],
  it: [/^(?:mi|ti|si|ci|vi) (\S+r)e(?= |$)/, '$1si'],
  pt: [/^(?:me|te|se|nos) (\S+r)(?= |$)/, '$1-se'],
  de: [/^(\S+n) (?:mich|dich|sich|uns|euch)$/, 'sich $1'],
  fr: [/^(?:me|te|nous|vous) /, 'se '],
};

function filedAs(phrase: string, lang: Language): string {
  const rule = REFLEXIVES[lang];
  return rule ? phrase.replace(...rule) : phrase;
}

/** The text itself may be a listed form, or any one of its words may be. */
async function listedBases(db: Queryable, text: string, lang: Language): Promise<Base[]> {
  const words = text.split(' ');
  const parts = words.length > 1 && words.length <= MAX_PHRASE_WORDS ? words : [];
  const forms = await findForms(db, lang, [text, ...parts]);
  return forms.map((row) => {
    const place = parts.findIndex((part) => looseKey(part) === looseKey(row.form));
    if (place < 0) return row;
    return {
      form: parts.with(place, row.form).join(' '),
      base: filedAs(parts.with(place, row.base).join(' '), lang),
      inflected: row.inflected,
    };
  });
}

async function japaneseBases(text: string): Promise<Base[]> {
  const last = (await japaneseWords(text)).at(-1);
  const base = text.slice(0, last?.span[0]) + (last?.tokens[0]?.basic_form ?? '');
  return base === text ? [] : [{ form: text, base, inflected: true }];
}

/** The words that the text may be a form or another spelling of. */
export async function possibleBases(db: Queryable, typed: string, lang: Language): Promise<Base[]> {
  const text = exactKey(typed, lang);
  return [
    ...(lang === 'en' ? [] : await listedBases(db, text, lang)),
    ...(lang === 'ja' ? await japaneseBases(text) : ruleBases(text, lang)),
  ];
}
