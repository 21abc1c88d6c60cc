import type { Language } from '@wordwren/core';

import type { Queryable } from '../../database/pool';
import { unique } from '../collections';
import { looseKey } from '../word-keys';
import type { FormRow, PairRow, SentenceRow } from './rows';

const MAX_PAIRS_A_WORD = 40;

const SIDES = {
  english: { key: 'english_key', score: 'from_english' },
  word: { key: 'word_key', score: 'into_english' },
};

/** The pairs with one of `texts` on that side, whatever its accents. Each text's best come first. */
export async function findPairs(
  db: Queryable,
  lang: Language,
  side: keyof typeof SIDES,
  texts: string[],
): Promise<PairRow[]> {
  if (texts.length === 0) return [];
  const { key, score } = SIDES[side];
  // Naming the statement, and hiding the array's length in a subquery, lets PostgreSQL reuse one plan.
  const { rows } = await db.query<PairRow>({
    name: `pairs-by-${side}`,
    text: `SELECT english, word, part_of_speech AS "partOfSpeech", gender, reading, senses, definition,
            synonyms, english_synonyms AS "englishSynonyms", example_ids AS "exampleIds",
            from_english AS "fromEnglish", into_english AS "intoEnglish"
     FROM unnest((SELECT $2::text[])) AS wanted, LATERAL (
       SELECT * FROM dictionary_pairs WHERE lang = $1 AND ${key} = wanted
       ORDER BY ${score} DESC, word, english LIMIT ${MAX_PAIRS_A_WORD}
     ) AS pair`,
    values: [lang, unique(texts.map(looseKey))],
  });
  return rows;
}

/** Definitions quote foreign words too, so only those with a sense of their own count. */
export async function isEnglishWord(db: Queryable, texts: string[]): Promise<boolean> {
  const { rowCount } = await db.query(
    `SELECT FROM dictionary_pairs
     WHERE lang = ANY(ARRAY(SELECT lang FROM dictionary_languages))
       AND english_key = ANY($1) AND json_array_length(senses) > 0
     LIMIT 1`,
    [texts.map(looseKey)],
  );
  return rowCount === 1;
}

export async function findForms(
  db: Queryable,
  lang: Language,
  texts: string[],
): Promise<FormRow[]> {
  const { rows } = await db.query<FormRow>(
    `SELECT DISTINCT form, base, inflected FROM dictionary_forms
     WHERE lang = $1 AND form_key = ANY($2) ORDER BY inflected, base, form`,
    [lang, texts.map(looseKey)],
  );
  return rows;
}

export async function findSentences(
  db: Queryable,
  lang: Language,
  ids: number[],
): Promise<Map<number, SentenceRow>> {
  if (lang === 'en' || ids.length === 0) return new Map();
  const { rows } = await db.query<SentenceRow>({
    name: 'sentences',
    text: 'SELECT id, english, text, forms FROM dictionary_sentences WHERE lang = $1 AND id = ANY($2)',
    values: [lang, ids],
  });
  return new Map(rows.map((row) => [row.id, row]));
}
