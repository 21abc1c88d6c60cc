import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../../dev/expo-cli';

export const WEB_BUILD = resolve('dev/dist');

/** Exports the dev entry for the browser. `REUSE_WEB_BUILD=1` keeps the last export. */
export default function buildForBrowser() {
  if (process.env.REUSE_WEB_BUILD) return;
  execFileSync(process.execPath, [EXPO_CLI, 'export', 'dev', '--platform', 'web'], {
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
