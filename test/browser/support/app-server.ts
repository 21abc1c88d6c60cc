import express from 'express';

import { startDevServer } from '../../../dev/server/dev-server';
import {
  callersOf,
  createTestDependencies,
  noRateLimits,
  type TestServerOptions,
} from '../../support/test-server';
import { fixedEngines } from './engines';
import { WEB_BUILD } from './web-build';

/** The dev server on a new database, serving the browser build from the same port. */
export async function startAppServer(options: TestServerOptions = {}) {
  const real = await createTestDependencies({
    infrastructure: { rateLimiter: noRateLimits },
    replace: fixedEngines,
    ...options,
  });
  const { dependencies, port } = await startDevServer(
    real,
    express().use(express.static(WEB_BUILD)),
  );
  return { ...real, ...dependencies, ...callersOf(real, port) };
}

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;
