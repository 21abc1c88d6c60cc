import cors from 'cors';
import express from 'express';

import { createServer } from '../../server/src/create-server';
import type { Dependencies } from '../../server/src/dependencies';
import { listen } from '../../server/src/http/listen';
import { startJobs } from '../../server/src/jobs';
import { accountsStandIn } from './accounts';
import { leagueStandIn } from './league';
import { practiceStandIn } from './practice';
import { pushStandIn } from './push';
import type { StandIn } from './stand-in';
import { translatorStandIn } from './translator';

const STAND_INS: ((real: Dependencies) => StandIn | Promise<StandIn>)[] = [
  translatorStandIn,
  practiceStandIn,
  pushStandIn,
  accountsStandIn,
  leagueStandIn,
];

export type DevServer = { port: number; dependencies: Dependencies; report: [string, string][] };

/** Starts the real server, handing in a stand-in for each part that is not set up. */
export async function startDevServer(real: Dependencies, app = express()): Promise<DevServer> {
  const standIns = await Promise.all(STAND_INS.map((create) => create(real)));
  const dependencies = standIns.reduce((all, { replaces }) => ({ ...all, ...replaces }), real);

  for (const { routes, seed } of standIns) {
    if (routes) app.use('/dev', cors(), routes);
    await seed?.();
  }
  app.use(createServer(dependencies));

  const port = await listen(app, dependencies);
  await startJobs(dependencies);
  return { port, dependencies, report: standIns.flatMap(({ report }) => Object.entries(report)) };
}
