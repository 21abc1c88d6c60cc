import { pipeline } from 'node:stream/promises';

import type { Language } from '@wordwren/core';
import type { Pool, PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { inTransaction } from '../../database/pool';
import type { FormRow, PairRow, SentenceRow } from '../full/rows';
import { looseKey, loosen } from '../word-keys';

const CHUNK_LENGTH = 65_536;

type Cell = string | number | boolean | object | null;
type Table<Row> = { name: string; columns: Record<string, (row: Row) => Cell> };

const PAIRS: Table<PairRow> = {
  name: 'dictionary_pairs',
  columns: {
    english: (row) => row.english,
    english_key: (row) => looseKey(row.english),
    word: (row) => row.word,
    word_key: (row) => looseKey(row.word),
    part_of_speech: (row) => row.partOfSpeech,
    gender: (row) => row.gender,
    reading: (row) => row.reading,
    senses: (row) => row.senses,
    definition: (row) => row.definition,
    synonyms: (row) => row.synonyms,
    english_synonyms: (row) => row.englishSynonyms,
    example_ids: (row) => row.exampleIds,
    from_english: (row) => row.fromEnglish,
    into_english: (row) => row.intoEnglish,
  },
};

const FORMS: Table<FormRow> = {
  name: 'dictionary_forms',
  columns: {
    form: (row) => row.form,
    form_key: (row) => loosen(row.form),
    base: (row) => row.base,
    inflected: (row) => row.inflected,
  },
};

const SENTENCES: Table<SentenceRow> = {
  name: 'dictionary_sentences',
  columns: {
    id: (row) => row.id,
    english: (row) => row.english,
    text: (row) => row.text,
    forms: (row) => row.forms,
  },
};

function csvField(cell: Cell): string {
  if (cell === null) return '';
  const text = typeof cell === 'string' ? cell : JSON.stringify(cell);
  return `"${text.replaceAll('"', '""')}"`;
}

function* csvChunks<Row>(lang: Language, { columns }: Table<Row>, rows: Iterable<Row>) {
  const readers = Object.values(columns);
  let chunk = '';
  for (const row of rows) {
    chunk += `${lang},${readers.map((read) => csvField(read(row))).join(',')}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

async function replaceRows<Row>(
  tx: PoolClient,
  lang: Language,
  table: Table<Row>,
  rows: Iterable<Row>,
): Promise<void> {
  const columns = ['lang', ...Object.keys(table.columns)].join(', ');
  await tx.query(`DELETE FROM ${table.name} WHERE lang = $1`, [lang]);
  const copy = tx.query(copyFrom(`COPY ${table.name} (${columns}) FROM STDIN (FORMAT csv)`));
  await pipeline(csvChunks(lang, table, rows), copy);
}

/** Replaces the language whole or not at all. Look-ups see the old rows until it is done. */
export async function storeLanguage(
  db: Pool,
  lang: Language,
  rows: { pairs: Iterable<PairRow>; forms: Iterable<FormRow>; sentences: Iterable<SentenceRow> },
): Promise<void> {
  await inTransaction(db, async (tx) => {
    // Locks the row, so that two imports of one language take turns.
    await tx.query(
      'INSERT INTO dictionary_languages VALUES ($1) ON CONFLICT (lang) DO UPDATE SET lang = $1',
      [lang],
    );
    await replaceRows(tx, lang, PAIRS, rows.pairs);
    await replaceRows(tx, lang, FORMS, rows.forms);
    await replaceRows(tx, lang, SENTENCES, rows.sentences);
  });
  // Until it has counted the new rows, the planner may read a whole language to find one word.
  await db.query(`ANALYZE ${PAIRS.name} (lang, english_key, word_key)`);
}
