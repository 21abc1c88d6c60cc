import '../server/src/load-env-file';

import { runUntilStopped } from '../server/src/run-until-stopped';
import { printReport } from './print-report';
import { startApi } from './server/start-api';

runUntilStopped(async () => {
  const api = await startApi();
  printReport(api);
  return api.dependencies;
});
