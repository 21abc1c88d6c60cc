import './load-env-file';

import { createServer } from './create-server';
import { createDependencies } from './dependencies';
import { listen } from './http/listen';
import { openInfrastructure } from './infrastructure';
import { startJobs } from './jobs';
import { runUntilStopped } from './run-until-stopped';
import { readSettings } from './settings';

runUntilStopped(async () => {
  const infrastructure = await openInfrastructure(readSettings(process.env));
  const dependencies = await createDependencies(infrastructure);
  const port = await listen(createServer(dependencies), infrastructure);
  await startJobs(dependencies);
  infrastructure.log.info({ port }, 'Listening');
  return infrastructure;
});
