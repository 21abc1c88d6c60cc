import type { Language } from '@wordwren/core';

import { uniqueBy } from '../collections';
import { parseGlosses, type Headword } from './parse-glosses';
import { parseSentences, type Sentence } from './parse-sentences';
import {
  parseEnglishSense,
  parseTranslations,
  type EnglishSense,
  type TranslatedSense,
} from './parse-translations';
import { readRecords, sourceFilesOf, streamRecords } from './source-files';

/** Their files are small, so a sense that they translate is a common one. */
const WITNESS_LANGUAGES: Language[] = ['hi', 'id', 'ms', 'vi', 'fa', 'he', 'ko', 'da', 'tr', 'ro'];
/** More would cost time and memory, and change few answers. */
const MAX_SENTENCES = 60_000;

export type LanguageSources = {
  lang: Language;
  senses: TranslatedSense[];
  /** Each sense once for every witness language that translates it. */
  witnessed: EnglishSense[];
  headwords: Headword[];
  sentences: Sentence[];
};

export type FormList = { word: string; forms: string[] };
type TakeForms = (lists: AsyncIterable<FormList>) => Promise<void>;

async function readHeadwords(source: string, lang: Language, takeForms: TakeForms) {
  const entries = streamRecords(source, sourceFilesOf(lang).glosses, (line) =>
    parseGlosses(line, lang),
  );
  const headwords: Headword[] = [];
  async function* formLists(): AsyncGenerator<FormList> {
    for await (const { forms, ...headword } of entries) {
      // Uncopied, its strings are slices that keep the whole line alive, forms and all.
      headwords.push(structuredClone(headword));
      yield { word: headword.word, forms };
    }
  }
  await takeForms(formLists());
  return headwords;
}

/** The glosses' lists of forms are not kept: `takeForms` must read them all as they stream past. */
export async function readLanguage(
  source: string,
  lang: Language,
  takeForms: TakeForms,
): Promise<LanguageSources> {
  const files = sourceFilesOf(lang);
  const witnessFiles = WITNESS_LANGUAGES.flatMap((witness) => sourceFilesOf(witness).translations);
  const sentences = await readRecords(source, files.sentences, (line) =>
    parseSentences(line, lang, files.sentenceLabel),
  );
  return {
    lang,
    senses: await readRecords(source, files.translations, (line) => parseTranslations(line, lang)),
    witnessed: await readRecords(source, witnessFiles, (line) =>
      line.includes('SEE: ') ? undefined : parseEnglishSense(line),
    ),
    headwords: await readHeadwords(source, lang, takeForms),
    sentences: uniqueBy(sentences, ({ id }) => id)
      .sort((a, b) => a.id - b.id)
      .slice(0, MAX_SENTENCES),
  };
}
