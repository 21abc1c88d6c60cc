import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { Language } from '@wordwren/core';
import PQueue from 'p-queue';

import { TYPESCRIPT_LOADER } from '../../engines/process-pool';
import type { Infrastructure } from '../../infrastructure';
import { offersWords, PUBLIC_SOURCE } from '../sources/source-files';

/** Node's arguments. Under a heap limit, it collects garbage sooner and needs half the memory. */
export const IMPORT_COMMAND = [
  '--max-old-space-size=896',
  `--import=${TYPESCRIPT_LOADER}`,
  fileURLToPath(new URL('../import-command.ts', import.meta.url)),
];
/** An import that runs for this long is stopped, and one that failed is then tried again. */
const CLAIM_MS = 10 * 60_000;
const CHECK_EVERY_MS = 60_000;

/** Succeeds on one server only, and only while the language is still missing. */
async function claim({ db, clock }: Infrastructure, lang: Language): Promise<boolean> {
  const now = clock.now();
  const { rowCount } = await db.query(
    `INSERT INTO dictionary_import_claims AS claim (lang, retry_at)
     SELECT $1, $3 WHERE NOT EXISTS (SELECT FROM dictionary_languages WHERE lang = $1)
     ON CONFLICT (lang) DO UPDATE SET retry_at = $3 WHERE claim.retry_at <= $2`,
    [lang, now, new Date(now.getTime() + CLAIM_MS)],
  );
  return rowCount === 1;
}

/** Ranking takes a core for many seconds, so it runs beside the server and gives way to it. */
async function importInChild({ settings }: Infrastructure, lang: Language, signal: AbortSignal) {
  const { DATABASE_URL, DICTIONARY_SOURCE } = settings;
  const running = promisify(execFile)(process.execPath, [...IMPORT_COMMAND, lang], {
    env: { ...process.env, DATABASE_URL, DICTIONARY_SOURCE },
    timeout: CLAIM_MS,
    signal,
  });
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
  await running;
}

async function importOnce(infrastructure: Infrastructure, lang: Language, stop: AbortSignal) {
  const { db, log } = infrastructure;
  if (stop.aborted || !(await claim(infrastructure, lang))) return;
  try {
    log.info({ lang }, 'Importing a dictionary');
    await importInChild(infrastructure, lang, stop);
    log.info({ lang }, 'Imported a dictionary');
  } catch (error) {
    if (stop.aborted)
      await db.query('DELETE FROM dictionary_import_claims WHERE lang = $1', [lang]);
    else
      log.warn(
        { lang, reason: (error as { stderr?: string }).stderr },
        'A dictionary import failed',
      );
  }
}

type BackgroundImport = {
  /** Call it whenever a language is used. It returns at once. */
  importIfMissing(lang: Language): void;
  isImporting(lang: Language): boolean;
};

export function createBackgroundImport(infrastructure: Infrastructure): BackgroundImport {
  const { settings, clock, log } = infrastructure;
  const queue = new PQueue({ concurrency: 1 });
  const closing = new AbortController();
  const nextChecks = new Map<Language, number>();
  const queued = new Set<Language>();

  infrastructure.onClose(() => {
    closing.abort();
    return queue.onIdle();
  });

  function importIfMissing(lang: Language): void {
    const now = clock.now().getTime();
    if (now < (nextChecks.get(lang) ?? 0)) return;
    nextChecks.set(lang, now + CHECK_EVERY_MS);
    if (!offersWords(settings.DICTIONARY_SOURCE ?? PUBLIC_SOURCE, lang)) return;
    queued.add(lang);
    void queue
      .add(() => importOnce(infrastructure, lang, closing.signal))
      .catch((error: unknown) => log.warn({ error, lang }, 'Could not start a dictionary import'))
      .finally(() => queued.delete(lang));
  }

  return { importIfMissing, isImporting: (lang) => queued.has(lang) };
}
