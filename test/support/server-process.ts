import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseEnv } from 'node:util';

import { callersOf } from './test-server';

/** A blank setting counts as unset, and hides the developer's own. */
function blankEnvFile() {
  const names = existsSync('.env') ? Object.keys(parseEnv(readFileSync('.env', 'utf8'))) : [];
  return Object.fromEntries(names.map((name) => [name, '']));
}

/** Runs the production entry on the database and the folders of the test's own dependencies. */
export async function startServerProcess(dependencies, environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      ...process.env,
      ...blankEnvFile(),
      ...dependencies.settings,
      ...environment,
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    void exitCode.then((code) => reject(new Error(`The server ended with code ${code}`)));
  });

  /** Resolves to the exit code. */
  function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  return { ...dependencies, ...callersOf(dependencies, port), port, logLines, stop };
}
