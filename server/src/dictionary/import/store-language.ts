import type { Language } from '@wordwren/core';
import type { PoolClient } from 'pg';

import type { FormRow, PairRow, SentenceRow } from '../full/rows';
import { looseKey, loosen } from '../word-keys';
import { copyRows, type Table } from './copy-rows';

/** A "form" of more words than this is an auxiliary, a counter or a table heading. */
const MAX_BASES = 8;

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

export async function clearLanguage(tx: PoolClient, lang: Language): Promise<void> {
  // Locks the row, so that two imports of one language take turns.
  await tx.query(
    'INSERT INTO dictionary_languages VALUES ($1) ON CONFLICT (lang) DO UPDATE SET lang = $1',
    [lang],
  );
  for (const { name } of [PAIRS, FORMS, SENTENCES]) {
    await tx.query(`DELETE FROM ${name} WHERE lang = $1`, [lang]);
  }
}

/** A language can list millions, so they are stored as they are read and weeded afterwards. */
export async function storeInflections(
  tx: PoolClient,
  lang: Language,
  inflections: AsyncIterable<FormRow[]>,
): Promise<void> {
  await copyRows(tx, lang, FORMS, inflections);
  await tx.query(
    `WITH junk AS (
       SELECT form_key, form FROM dictionary_forms WHERE lang = $1
       GROUP BY form_key, form HAVING count(*) > $2
     )
     DELETE FROM dictionary_forms
     WHERE lang = $1
       AND form_key = ANY(ARRAY(SELECT form_key FROM junk))
       AND form = ANY(ARRAY(SELECT form FROM junk))`,
    [lang, MAX_BASES],
  );
}

export async function storeEntries(
  tx: PoolClient,
  lang: Language,
  rows: { pairs: Iterable<PairRow>; forms: FormRow[]; sentences: SentenceRow[] },
): Promise<void> {
  await copyRows(tx, lang, PAIRS, [rows.pairs]);
  await copyRows(tx, lang, FORMS, [rows.forms]);
  await copyRows(tx, lang, SENTENCES, [rows.sentences]);
}
