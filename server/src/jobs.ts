import type { Dependencies } from './dependencies';
import { startNoticeJobs } from './notices/jobs';
import { startLeagueJobs } from './progress/jobs';

/** Starts the scheduled and queued work. Any number of servers can run it together. */
export async function startJobs(dependencies: Dependencies): Promise<void> {
  await startNoticeJobs(dependencies);
  await startLeagueJobs(dependencies);
}
