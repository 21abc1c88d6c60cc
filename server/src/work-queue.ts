import type { Infrastructure } from './infrastructure';

/** One run answers all the jobs that are waiting. */
const JOBS_PER_RUN = 1000;

/** Jobs carry nothing, and only ask for a run. The next scheduled one makes up for one that fails. */
export async function workQueue(
  { jobs, log }: Infrastructure,
  queue: string,
  run: () => Promise<void>,
): Promise<void> {
  // pg-boss would store a thrown error, which may quote a user's row.
  await jobs.work(queue, { batchSize: JOBS_PER_RUN }, () =>
    run().catch((error: unknown) => log.error({ error, queue }, 'A job failed')),
  );
}
