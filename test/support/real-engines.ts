import { noRateLimits, startTestServer } from './test-server';

/** The test server on the real weights in `MODELS_DIR`. */
export function startRealServer() {
  const MODELS_DIR = process.env.MODELS_DIR;
  if (!MODELS_DIR) throw new Error('Set MODELS_DIR to a folder of models: see docs/engines.md.');
  return startTestServer({
    settings: { MODELS_DIR },
    infrastructure: { rateLimiter: noRateLimits },
  });
}
