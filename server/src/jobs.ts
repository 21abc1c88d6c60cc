import { isDatabaseOutage } from './database/outage';
import type { Dependencies } from './dependencies';
import { startNoticeJobs } from './notices/jobs';
import { startLeagueJobs } from './progress/jobs';

/** pg-boss 10 does not await the write that ends a job, so its failure would end the process. */
function outliveUnrecordedJobs({ log, onClose }: Dependencies): void {
  function onRejection(error: unknown): void {
    if (!isDatabaseOutage(error)) throw error;
    log.warn({ error }, 'The end of a job could not be recorded');
  }
  process.on('unhandledRejection', onRejection);
  onClose(() => process.off('unhandledRejection', onRejection));
}

/** Starts the scheduled and queued work. Any number of servers can run it together. */
export async function startJobs(dependencies: Dependencies): Promise<void> {
  outliveUnrecordedJobs(dependencies);
  await startNoticeJobs(dependencies);
  await startLeagueJobs(dependencies);
}
