import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Infrastructure } from '../infrastructure';

const DRAIN_MS = 10_000;
// Longer than the minute for which load balancers usually reuse a connection.
const KEEP_ALIVE_MS = 65_000;

/** Returns the port. On close, requests under way get a moment to finish. */
export async function listen(
  app: RequestListener,
  { settings, onClose }: Infrastructure,
): Promise<number> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  onClose(async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await once(server.close(), 'close');
    clearTimeout(deadline);
  });
  return (server.address() as AddressInfo).port;
}
