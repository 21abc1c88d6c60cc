import './load-env-file';

import { createServer } from './create-server';
import { startInTurn } from './database/start-in-turn';
import { createDependencies } from './dependencies';
import { listen } from './http/listen';
import { openInfrastructure, type Infrastructure } from './infrastructure';
import { startJobs } from './jobs';
import { runUntilStopped } from './run-until-stopped';
import { readSettings, type Settings } from './settings';

async function start(settings: Settings): Promise<Infrastructure> {
  const dependencies = await startInTurn(settings.DATABASE_URL, async () => {
    const created = await createDependencies(await openInfrastructure(settings));
    await startJobs(created);
    return created;
  });
  const port = await listen(createServer(dependencies), dependencies);
  dependencies.log.info({ port }, 'Listening');
  return dependencies;
}

runUntilStopped(async () => start(readSettings(process.env)));
