import { noRateLimits, startTestServer } from '../support/test-server';

const server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
process.send(server.url);
process.once('disconnect', () => void server.close().then(() => process.exit()));
