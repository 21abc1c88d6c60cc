import '../server/src/load-env-file';

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { runUntilStopped } from '../server/src/run-until-stopped';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './expo-cli';
import { printReport } from './print-report';
import { startApi } from './server/start-api';

const APP_PORT = process.env.APP_PORT?.trim() || '8081';

async function checkAppPortIsFree(): Promise<void> {
  const probe = createServer();
  await once(probe.listen(Number(APP_PORT)), 'listening').catch(() => {
    throw new Error(`Port ${APP_PORT} is taken. Stop what uses it, or set APP_PORT to a free one.`);
  });
  await once(probe.close(), 'close');
}

function addressOnLocalNetwork(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}

runUntilStopped(async () => {
  await checkAppPortIsFree();
  const api = await startApi();

  const bundler = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--go', '--port', APP_PORT], {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: String(api.port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const bundlerEnded = once(bundler, 'exit');
  // Without the bundler there is no app, so its end is ours.
  void bundlerEnded.then(([code]) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });

  printReport(api, [
    ['Browser', `http://localhost:${APP_PORT}`],
    ['Phone', `exp://${addressOnLocalNetwork()}:${APP_PORT} in Expo Go`],
  ]);

  return {
    async close() {
      bundler.kill();
      await Promise.all([bundlerEnded, api.dependencies.close()]);
    },
  };
});
