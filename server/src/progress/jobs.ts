import type { Dependencies } from '../dependencies';
import { workQueue } from '../work-queue';
import { settleLeagues } from './settle-leagues';

const QUEUE = 'settle-leagues';
// Monday's first run does the work. The others cost one look-up, and make up for a run that failed.
const EVERY_QUARTER_HOUR = '*/15 * * * *';

export async function startLeagueJobs(dependencies: Dependencies): Promise<void> {
  const { jobs } = dependencies;
  await jobs.createQueue(QUEUE);
  await jobs.schedule(QUEUE, EVERY_QUARTER_HOUR);
  // pg-boss skips the runs that fell due while no server was up.
  await jobs.send(QUEUE, {});
  await workQueue(dependencies, QUEUE, () => settleLeagues(dependencies));
}
