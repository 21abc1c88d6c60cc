import { onTestFinished } from 'vitest';

import { createLog } from '../../server/src/log';
import { readSettings } from '../../server/src/settings';
import { createTestClock } from './test-clock';

/** What an engine needs of the server, without a database. It closes when the test ends. */
export function createEngineHost(settings: Record<string, string> = {}) {
  return {
    settings: readSettings({ DATABASE_URL: 'postgres://unused', ...settings }),
    log: createLog('silent'),
    clock: createTestClock(),
    onClose: (release) => onTestFinished(async () => void (await release())),
  };
}
