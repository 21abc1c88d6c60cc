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
import { readRecords, sourceFilesOf } from './source-files';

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

export async function readLanguage(source: string, lang: Language): Promise<LanguageSources> {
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
    headwords: await readRecords(source, files.glosses, (line) => parseGlosses(line, lang)),
    sentences: uniqueBy(sentences, ({ id }) => id)
      .sort((a, b) => a.id - b.id)
      .slice(0, MAX_SENTENCES),
  };
}
