import { expect, onTestFinished, vi } from 'vitest';

import { startServerProcess } from '@/test/support/server-process';
import { createTestDependencies } from '@/test/support/test-server';

export const PATIENCE = { timeout: 50_000, interval: 50 };

/** A database for one test, and real server processes on it. */
export async function createDeployment() {
  const dependencies = await createTestDependencies();
  onTestFinished(dependencies.close);

  async function startServer(environment = {}) {
    const server = await startServerProcess(dependencies, environment);
    onTestFinished(async () => void (await server.stop()));
    return server;
  }

  return { ...dependencies, startServer };
}

/** Stops the next write to the table half way through its transaction. */
export async function blockWrites({ db }, table: string) {
  const holder = await db.connect();
  onTestFinished(() => holder.release(true));
  await holder.query(`BEGIN; LOCK ${table} IN EXCLUSIVE MODE`);
  const countWaiting = async () => {
    const waiting = await holder.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return waiting.rowCount;
  };
  return {
    untilReached: () => vi.waitUntil(countWaiting, PATIENCE),
    release: () => holder.query('ROLLBACK'),
  };
}

/** Queues a job, and waits until one of the servers has done it. */
export async function runJob({ jobs }, queue: string) {
  const id = await jobs.send(queue, {});
  await expect
    .poll(() => jobs.getJobById(queue, id), PATIENCE)
    .toMatchObject({ state: 'completed' });
}
