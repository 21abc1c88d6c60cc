import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { systemClock, type Clock } from './clock';
import { migrate } from './database/migrate';
import { createPool, SERVER_DEADLINES } from './database/pool';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import { createLog } from './log';
import type { Settings } from './settings';

const JOB_STOP_TIMEOUT_MS = 5000;

/** What every feature stands on. */
export type Infrastructure = {
  settings: Settings;
  log: Logger;
  clock: Clock;
  db: Pool;
  jobs: PgBoss;
  rateLimiter: RateLimiter;
  /** Registers work for `close`, which runs the newest first. */
  onClose(release: () => unknown): void;
  close(): Promise<void>;
};

/** Connects to PostgreSQL and brings its schema up to date. */
export async function openInfrastructure(settings: Settings): Promise<Infrastructure> {
  const log = createLog(settings.LOG_LEVEL);
  await migrate(settings.DATABASE_URL, log);
  const db = createPool(settings.DATABASE_URL, log, SERVER_DEADLINES);

  const jobs = new PgBoss({ db: { executeSql: (sql, values) => db.query(sql, values) } });
  jobs.on('error', (error) => log.warn({ error }, 'The job queue failed a step'));
  await jobs.start();

  const releases: (() => unknown)[] = [
    () => jobs.stop({ timeout: JOB_STOP_TIMEOUT_MS }),
    () => db.end(),
  ];
  return {
    settings,
    log,
    clock: systemClock,
    db,
    jobs,
    rateLimiter: createRateLimiter(db),
    onClose: (release) => void releases.unshift(release),
    async close() {
      for (const release of releases.splice(0)) await release();
    },
  };
}
