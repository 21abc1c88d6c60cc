import type { Language } from '@wordwren/core';

import { unique } from '../collections';
import type { FormRow } from '../full/rows';
import type { FormList, LanguageSources } from '../sources/read-language';
import { isWordOf } from '../sources/spelling';
import { exactKey } from '../word-keys';

/** What these list beside a word are its classifiers and old scripts. */
export const UNINFLECTED_LANGUAGES: Language[] = ['zh', 'th', 'vi'];

function differsFromBase({ form, base }: FormRow): boolean {
  return form !== base.toLowerCase();
}

function inflectionsOf({ word, forms }: FormList, lang: Language): FormRow[] {
  // The "forms" of a saying with commas are its pieces.
  if (UNINFLECTED_LANGUAGES.includes(lang) || word.includes(', ')) return [];
  const keys = forms.filter((form) => isWordOf(lang, form)).map((form) => exactKey(form, lang));
  return unique(keys)
    .map((form) => ({ form, base: word, inflected: true }))
    .filter(differsFromBase);
}

export async function* inflectionsIn(
  lists: AsyncIterable<FormList>,
  lang: Language,
): AsyncGenerator<FormRow[]> {
  for await (const list of lists) yield inflectionsOf(list, lang);
}

function* mentionedForms({ lang, headwords, senses }: LanguageSources): Generator<FormRow> {
  for (const { word, listedAs, pointers } of headwords) {
    if (listedAs !== word) yield { form: exactKey(listedAs, lang), base: word, inflected: false };
    for (const pointer of pointers) yield { form: exactKey(word, lang), ...pointer };
  }
  for (const { text, kana, otherGenders } of senses.flatMap(({ terms }) => terms)) {
    if (kana) yield { form: exactKey(kana, lang), base: text, inflected: false };
    if (otherGenders) yield* inflectionsOf({ word: text, forms: otherGenders }, lang);
  }
}

/** The forms and spellings that the sources give outside the glosses' lists of forms. */
export function otherForms(sources: LanguageSources): FormRow[] {
  return [...mentionedForms(sources)].filter(differsFromBase);
}
