import { PUSH_PLATFORMS } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { workQueue } from '../work-queue';
import { queueDailyNotices } from './daily-notices';
import { deliverNotices, dropExpiredNotices } from './deliver';
import { deliveryQueue } from './notifier';

const ROUND_QUEUE = 'choose-notices';
const EVERY_MINUTE = '* * * * *';

/** Waking the senders also starts the retries, and whatever waited for the morning. */
async function makeRound(dependencies: Dependencies): Promise<void> {
  await dropExpiredNotices(dependencies);
  await queueDailyNotices(dependencies);
  for (const platform of PUSH_PLATFORMS) await dependencies.jobs.send(deliveryQueue(platform), {});
}

export async function startNoticeJobs(dependencies: Dependencies): Promise<void> {
  const { jobs } = dependencies;
  await jobs.createQueue(ROUND_QUEUE);
  await jobs.schedule(ROUND_QUEUE, EVERY_MINUTE);
  await workQueue(dependencies, ROUND_QUEUE, () => makeRound(dependencies));
  for (const platform of PUSH_PLATFORMS)
    await workQueue(dependencies, deliveryQueue(platform), () =>
      deliverNotices(dependencies, platform),
    );
}
