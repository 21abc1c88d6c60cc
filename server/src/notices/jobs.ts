import { PUSH_PLATFORMS } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { queueDailyNotices } from './daily-notices';
import { deliverNotices, dropExpiredNotices } from './deliver';
import { deliveryQueue } from './notifier';

const ROUND_QUEUE = 'choose-notices';
const EVERY_MINUTE = '* * * * *';
/** One run answers all the jobs that are waiting. */
const JOBS_PER_RUN = 1000;

/** Waking the senders also starts the retries, and whatever waited for the morning. */
async function makeRound(dependencies: Dependencies): Promise<void> {
  await dropExpiredNotices(dependencies);
  await queueDailyNotices(dependencies);
  for (const platform of PUSH_PLATFORMS) await dependencies.jobs.send(deliveryQueue(platform), {});
}

export async function startNoticeJobs(dependencies: Dependencies): Promise<void> {
  const { jobs, log } = dependencies;

  // pg-boss would store a thrown error, which may quote a user's row. The next round is the retry.
  const work = (queue: string, run: () => Promise<void>) =>
    jobs.work(queue, { batchSize: JOBS_PER_RUN }, () =>
      run().catch((error: unknown) => log.error({ error, queue }, 'A notice job failed')),
    );

  await jobs.createQueue(ROUND_QUEUE);
  await jobs.schedule(ROUND_QUEUE, EVERY_MINUTE);
  await work(ROUND_QUEUE, () => makeRound(dependencies));
  for (const platform of PUSH_PLATFORMS)
    await work(deliveryQueue(platform), () => deliverNotices(dependencies, platform));
}
