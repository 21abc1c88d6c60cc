import type { Language } from '@wordwren/core';
import type { Pool, PoolClient } from 'pg';

import { inTransaction } from '../../database/pool';
import { findForms } from '../full/queries';
import { readLanguage } from '../sources/read-language';
import { gatherEvidence } from './gather-evidence';
import { inflectionsIn } from './listed-forms';
import { pairRows } from './pair-rows';
import { clearLanguage, storeEntries, storeInflections } from './store-language';

type Report = (step: string) => void;

async function readEvidence(tx: PoolClient, source: string, lang: Language, report: Report) {
  report(`reading from ${source}`);
  const sources = await readLanguage(source, lang, (lists) =>
    storeInflections(tx, lang, inflectionsIn(lists, lang)),
  );
  const { senses, headwords, sentences } = sources;
  report(`ranking ${senses.length + headwords.length} entries by ${sentences.length} sentences`);
  return gatherEvidence(sources, (texts) => findForms(tx, lang, texts));
}

/**
 * Replaces the language whole or not at all. Look-ups see the old rows until it is done.
 * `source` is the address or the folder that has the files.
 */
export async function importLanguage(
  db: Pool,
  source: string,
  lang: Language,
  report: Report = () => {},
): Promise<void> {
  await inTransaction(db, async (tx) => {
    await clearLanguage(tx, lang);
    const evidence = await readEvidence(tx, source, lang, report);
    const { pairs, forms, examples } = evidence;
    if (pairs.length === 0) throw new Error(`${source} has no words for this language`);

    report(`storing ${pairs.length} translations`);
    await storeEntries(tx, lang, {
      pairs: pairRows(evidence),
      forms,
      sentences: examples.sentences,
    });
  });
  // Until it has counted the new rows, the planner may read a whole language to find one word.
  await db.query('ANALYZE dictionary_pairs (lang, english_key, word_key)');
}
