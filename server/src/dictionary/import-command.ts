import '../load-env-file';

import { LANGUAGES, type Language } from '@wordwren/core';

import { migrate } from '../database/migrate';
import { createPool } from '../database/pool';
import { createLog } from '../log';
import { explain } from '../run-until-stopped';
import { readSettings } from '../settings';
import { importLanguage } from './import/import-language';
import { PUBLIC_SOURCE } from './sources/source-files';

/** English comes with each of the others. */
const IMPORTABLE = LANGUAGES.filter((lang) => lang !== 'en');

function chosenLanguages(args: string[]): Language[] {
  if (args.includes('--all')) return IMPORTABLE;
  const usage = `Give --all, or any of: ${IMPORTABLE.join(' ')}`;
  if (args.length === 0) throw new Error(usage);
  return args.map((arg) => {
    const lang = IMPORTABLE.find((code) => code === arg.trim().toLowerCase());
    if (!lang) throw new Error(`There is no dictionary for "${arg}". ${usage}`);
    return lang;
  });
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function run(args: string[]): Promise<void> {
  const languages = chosenLanguages(args);
  const { DATABASE_URL, DICTIONARY_SOURCE = PUBLIC_SOURCE, LOG_LEVEL } = readSettings(process.env);
  const log = createLog(LOG_LEVEL);
  await migrate(DATABASE_URL, log);
  const db = createPool(DATABASE_URL, log);

  for (const lang of languages) {
    const report = (step: string) => console.log(`${lang}: ${step}`);
    const startedAt = performance.now();
    try {
      await importLanguage(db, DICTIONARY_SOURCE, lang, report);
      report(`imported in ${Math.round((performance.now() - startedAt) / 1000)} s`);
    } catch (error) {
      fail(`${lang}: left as it was. ${explain(error)}`);
    }
  }
  await db.end();
}

await run(process.argv.slice(2)).catch((error: unknown) => fail(explain(error)));
