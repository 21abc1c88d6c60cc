import type { Language } from '@wordwren/core';

import type { Queryable } from '../../database/pool';
import { japaneseWords } from '../../words/japanese';
import { plainVerb, reflexiveVerb } from '../reflexives';
import { ruleBases, type Base } from '../rule-bases';
import { exactKey, looseKey } from '../word-keys';
import { findForms } from './queries';

const MAX_PHRASE_WORDS = 5;
const AFTER_SPACE_OR_APOSTROPHE = /(?<=[ '])/;

/** The text itself may be a listed form, or any one of its words may be. */
async function listedBases(db: Queryable, text: string, lang: Language): Promise<Base[]> {
  const words = text.split(AFTER_SPACE_OR_APOSTROPHE);
  const parts = words.length > 1 && words.length <= MAX_PHRASE_WORDS ? words : [];
  const forms = await findForms(db, lang, [text, ...parts]);
  return forms.map((row) => {
    const place = parts.findIndex((part) => looseKey(part) === looseKey(row.form));
    if (place < 0) return row;
    const phraseWith = (word: string) =>
      parts.map((part, index) => (index === place ? part.replace(/\S+/, word) : part)).join('');
    return { ...row, form: phraseWith(row.form), base: phraseWith(row.base) };
  });
}

/** "Levanto" and "me levanto" may each be a form of "levantar" or of "levantarse". */
function otherVoices({ form, base, inflected }: Base, lang: Language): Base[] {
  const plain = plainVerb(base, lang) ?? base;
  const reflexive = reflexiveVerb(plain, lang);
  if (reflexive === base) return [];
  const verbs = plain === base ? [reflexive] : [reflexive, plain];
  return verbs.map((verb) => ({
    form,
    base: verb,
    inflected: inflected || plain !== base,
    partOfSpeech: 'verb',
  }));
}

async function japaneseBases(text: string): Promise<Base[]> {
  const last = (await japaneseWords(text)).at(-1);
  const base = text.slice(0, last?.span[0]) + (last?.tokens[0]?.basic_form ?? '');
  return base === text ? [] : [{ form: text, base, inflected: true }];
}

/** The words that the text may be a form or another spelling of. */
export async function possibleBases(db: Queryable, typed: string, lang: Language): Promise<Base[]> {
  const text = exactKey(typed, lang);
  const listed = lang === 'en' ? [] : await listedBases(db, text, lang);
  const asTyped = { form: text, base: text, inflected: false };
  return [
    ...listed,
    ...[asTyped, ...listed].flatMap((base) => otherVoices(base, lang)),
    ...(lang === 'ja' ? await japaneseBases(text) : ruleBases(text, lang)),
  ];
}
