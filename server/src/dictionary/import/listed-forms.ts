import type { Language } from '@wordwren/core';

import { tally, unique } from '../collections';
import type { FormRow } from '../full/rows';
import type { LanguageSources } from '../sources/read-language';
import { isWordOf } from '../sources/spelling';
import { exactKey } from '../word-keys';
import type { PairTable } from './pair-table';

/** What these list beside a word are its classifiers and old scripts. */
export const UNINFLECTED_LANGUAGES: Language[] = ['zh', 'th', 'vi'];
/** A "form" of more words than this is an auxiliary, a counter or a table heading. */
const MAX_BASES = 8;

function* inflections({ lang, headwords }: LanguageSources): Generator<FormRow> {
  if (UNINFLECTED_LANGUAGES.includes(lang)) return;
  const baseCounts = tally(headwords.flatMap(({ forms }) => forms));
  for (const { word, forms } of headwords) {
    const real = forms.filter(
      (form) => (baseCounts.get(form) ?? 0) <= MAX_BASES && isWordOf(lang, form),
    );
    for (const form of unique(real.map((text) => exactKey(text, lang)))) {
      yield { form, base: word, inflected: true };
    }
  }
}

function* otherSpellings({ lang, headwords, senses }: LanguageSources): Generator<FormRow> {
  for (const { word, listedAs, pointers } of headwords) {
    if (listedAs !== word) yield { form: exactKey(listedAs, lang), base: word, inflected: false };
    for (const pointer of pointers) yield { form: exactKey(word, lang), ...pointer };
  }
  for (const { text, kana } of senses.flatMap(({ terms }) => terms)) {
    if (kana) yield { form: exactKey(kana, lang), base: text, inflected: false };
  }
}

/** The forms and spellings that the sources give for the words that have a translation. */
export function listedForms(sources: LanguageSources, table: PairTable): FormRow[] {
  return [...inflections(sources), ...otherSpellings(sources)].filter(
    ({ form, base }) => table.words.has(base) && form !== base.toLowerCase(),
  );
}
