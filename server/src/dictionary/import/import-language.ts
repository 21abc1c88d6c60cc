import type { Language } from '@wordwren/core';
import type { Pool } from 'pg';

import { readLanguage } from '../sources/read-language';
import { gatherEvidence, type Evidence } from './gather-evidence';
import { pairRows } from './pair-rows';
import { storeLanguage } from './store-language';

type Report = (step: string) => void;

async function readEvidence(source: string, lang: Language, report: Report): Promise<Evidence> {
  report(`reading from ${source}`);
  const sources = await readLanguage(source, lang);
  const { senses, headwords, sentences } = sources;
  report(`ranking ${senses.length + headwords.length} entries by ${sentences.length} sentences`);
  return gatherEvidence(sources);
}

/** `source` is the address or the folder that has the files. */
export async function importLanguage(
  db: Pool,
  source: string,
  lang: Language,
  report: Report = () => {},
): Promise<void> {
  const evidence = await readEvidence(source, lang, report);
  const { pairs, forms, examples } = evidence;
  if (pairs.length === 0) throw new Error(`${source} has no words for this language`);

  report(`storing ${pairs.length} translations and ${forms.length} forms`);
  await storeLanguage(db, lang, {
    pairs: pairRows(evidence),
    forms,
    sentences: examples.sentences,
  });
}
