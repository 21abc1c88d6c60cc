import { toLocalDate, type LocalDate } from '@wordwren/core';
import { Mutex } from 'async-mutex';

import type { Connection, SqlValue } from './connection';
import { migrate } from './migrations';

// The default cache of 2 MB is smaller than a large library's indexes. This one is 16 MB.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000';

type DatabaseOptions = {
  connection: Connection;
  clock: { now(): Date };
  newId: () => string;
  /** False for the guest, whose changes go nowhere and so are not queued. */
  syncs: boolean;
};

/** One turn at the connection, during which nothing else uses it and the time stands still. */
export type Turn = Pick<DatabaseOptions, 'newId' | 'syncs'> & {
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  now: Date;
  today: LocalDate;
};

type Writer = 'user' | 'sync';
type Work<Result> = (turn: Turn) => Promise<Result>;

export type Database = {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Keeps all of the work or none of it. */
  write<Result>(work: Work<Result>, writer?: Writer): Promise<Result>;
  /** Returns the function that stops listening. */
  onWrite(listener: (writer: Writer) => void): () => void;
  close(): Promise<void>;
};

async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and saying so would hide the cause.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** All access waits in one queue, because transactions on one connection must not overlap. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const { connection, clock, newId, syncs } = options;
  const queue = new Mutex();
  const listeners = new Set<(writer: Writer) => void>();

  function startTurn(): Turn {
    const now = clock.now();
    const query: Turn['query'] = (sql, values = []) => connection.query(sql, values);
    return { query, newId, syncs, now, today: toLocalDate(now) };
  }

  await connection.execute(PRAGMAS);
  await inTransaction(connection, () => migrate(connection));

  return {
    read: (work) => queue.runExclusive(() => work(startTurn())),
    async write(work, writer = 'user') {
      const result = await queue.runExclusive(() =>
        inTransaction(connection, () => work(startTurn())),
      );
      listeners.forEach((listener) => listener(writer));
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => queue.runExclusive(() => connection.close()),
  };
}
