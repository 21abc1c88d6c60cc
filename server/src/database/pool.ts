import pg from 'pg';
import type { Logger } from 'pino';

import { isDatabaseOutage } from './outage';

const MAX_CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 10_000;

/** A machine that vanishes closes no connection, so each end stops waiting for the other. */
export const SERVER_DEADLINES = {
  query_timeout: 60_000,
  idle_in_transaction_session_timeout: 30_000,
};

/** The pool, or the client of a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

export function createPool(
  connectionString: string,
  log: Logger,
  deadlines?: typeof SERVER_DEADLINES,
): pg.Pool {
  // A `date` is a day on the user's calendar, so it must not become a moment in the server's zone.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...deadlines,
  });
  // An unheard error would end the process: the pool emits those of idle clients, a busy client its own.
  const reportLoss = (error: Error) => log.warn({ error }, 'Lost a database connection');
  pool.on('error', reportLoss);
  pool.on('acquire', (client) => client.on('error', reportLoss));
  pool.on('release', (_error, client) => client.off('error', reportLoss));
  return pool;
}

export async function inTransaction<T>(
  pool: pg.Pool,
  work: (tx: pg.PoolClient) => Promise<T>,
): Promise<T> {
  const tx = await pool.connect();
  try {
    await tx.query('BEGIN');
    const result = await work(tx);
    await tx.query('COMMIT');
    tx.release();
    return result;
  } catch (error) {
    // Closing the connection also rolls back, and does not wait for an answer.
    if (isDatabaseOutage(error)) tx.release(true);
    else await tx.query('ROLLBACK').then(() => tx.release(), tx.release);
    throw error;
  }
}

/** For a statement that always gives a row, such as a count or `INSERT … RETURNING`. */
export async function queryOne<Row extends pg.QueryResultRow>(
  db: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const {
    rows: [row],
  } = await db.query<Row>(sql, values);
  if (!row) throw new Error('The statement gave no row');
  return row;
}
