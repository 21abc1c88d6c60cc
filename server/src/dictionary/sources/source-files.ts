import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough, pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { Language } from '@wordwren/core';

import { readDataTable } from '../data-table';

export const PUBLIC_SOURCE = 'https://raw.githubusercontent.com';

const TRANSLATIONS = 'open-dsl-dict/wiktionary-dict/74c2c11f3398606ef334dd6d0d3ecb9555a44faf/src';
const GLOSSES = 'Vuizur/Wiktionary-Dictionaries/be0cfb8d614470bc8b9d9006ddff8b921cd5c2e3';
const SENTENCES =
  'Helsinki-NLP/Tatoeba-Challenge/d34a89ac102fd236503a1911dd1050564bf4e682/data/release';
const SENTENCES_RELEASE = 'v2023-09-26';

const FILE_NAMES = readDataTable('dictionary-sources.tsv');

type SourceFiles = {
  translations: string[];
  glosses: string[];
  sentences: string[];
  /** Marks the language's own sentences among those of related varieties. */
  sentenceLabel: string;
};

/** The paths of a language's files, below the public address or a folder that copies it. */
export function sourceFilesOf(lang: Language): SourceFiles {
  const names = FILE_NAMES.find((row) => row.lang === lang) ?? {};
  const { translations, glosses, sentences, sets, label = '' } = names;
  return {
    translations: translations ? [`${TRANSLATIONS}/en-${translations}-enwiktionary.txt`] : [],
    glosses: glosses ? [`${GLOSSES}/${glosses}-English Wiktionary dictionary.tsv`] : [],
    sentences: (sets?.split(' ') ?? []).map(
      (set) =>
        `${SENTENCES}/${set}/${SENTENCES_RELEASE}/tatoeba-${set}-${SENTENCES_RELEASE}.${sentences}.txt.gz`,
    ),
    sentenceLabel: label,
  };
}

function isAddress(source: string): boolean {
  return /^https?:\/\//.test(source);
}

/** A folder may hold only some of the files. An address must serve them all. */
function offers(source: string, path: string): boolean {
  return isAddress(source) || existsSync(join(source, path));
}

export function offersWords(source: string, lang: Language): boolean {
  const { translations, glosses } = sourceFilesOf(lang);
  return [...translations, ...glosses].some((path) => offers(source, path));
}

async function download(url: string): Promise<Readable> {
  const response = await fetch(url).catch((cause: unknown) => {
    throw new Error(`${new URL(url).host} could not be reached`, { cause });
  });
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
  return Readable.fromWeb(response.body);
}

/** In Node 24, `readline` throws if its input ends while a slow reader is far behind. */
async function* linesOf(input: Readable): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = `${unfinished}${chunk}`.split(/\r?\n/);
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  yield unfinished;
}

/** Yields what `parseLine` makes of each line of the files. */
export async function* streamRecords<Parsed>(
  source: string,
  paths: string[],
  parseLine: (line: string) => Parsed | undefined,
): AsyncGenerator<Parsed> {
  for (const path of paths.filter((candidate) => offers(source, candidate))) {
    const bytes = isAddress(source)
      ? await download(`${source}/${path}`)
      : createReadStream(join(source, path));
    // A failure reaches the loop below through `input`.
    const input = pipeline(
      bytes,
      path.endsWith('.gz') ? createGunzip() : new PassThrough(),
      () => {},
    );
    for await (const line of linesOf(input)) {
      const record = parseLine(line.normalize('NFC'));
      if (record) yield record;
    }
  }
}

export async function readRecords<Parsed>(
  source: string,
  paths: string[],
  parseLine: (line: string) => Parsed | undefined,
): Promise<Parsed[]> {
  const records: Parsed[] = [];
  for await (const record of streamRecords(source, paths, parseLine)) records.push(record);
  return records;
}
