import { gzipSync } from 'node:zlib';

import type { Language } from '@wordwren/core';

import { sourceFilesOf } from '../../server/src/dictionary/sources/source-files';

type Lines = { translations?: string[]; glosses?: string[]; sentences?: string[][] };

/** A line of a glosses file: `glossLine('casa|casas', { noun: ['house'] })`. */
export function glossLine(head: string, sections: Record<string, string[]> = {}) {
  const body = Object.entries(sections).map(
    ([tag, senses]) => `<i>${tag}</i><br><ol><li>${senses.join('</li><li>')}</li></ol>`,
  );
  return `${head}\t${body.join('<br>')}`;
}

/** A language's source files by path. Each of `sentences` is the English and its translation. */
export function dictionaryFiles(
  lang: Language,
  { translations = [], glosses = [], sentences = [] }: Lines,
) {
  const paths = sourceFilesOf(lang);
  const sentenceLines = sentences.map((pair) => ['eng', paths.sentenceLabel, ...pair].join('\t'));
  return Object.fromEntries([
    ...paths.translations.map((path) => [path, translations.join('\n')]),
    ...paths.glosses.map((path) => [path, glosses.join('\n')]),
    ...paths.sentences.map((path) => [path, gzipSync(sentenceLines.join('\n'))]),
  ]);
}
