import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Infrastructure } from '../infrastructure';
import { refuseMalformedHttp } from './error-replies';

// As long as the slowest engine may take.
const DRAIN_MS = 60_000;
// Longer than the minute for which load balancers usually reuse a connection.
const KEEP_ALIVE_MS = 65_000;

/** Gives a function that takes no more connections, and waits for the requests under way. */
function prepareToDrain(server: Server): () => Promise<void> {
  let underWay = 0;
  function hangUpIfDrained(): void {
    if (!server.listening && underWay === 0) server.closeAllConnections();
  }

  server.prependListener('request', (_request, response) => {
    underWay += 1;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.on('close', () => {
      underWay -= 1;
      hangUpIfDrained();
    });
  });

  return async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    const closed = once(server.close(), 'close');
    hangUpIfDrained();
    await closed;
    clearTimeout(deadline);
  };
}

/** Returns the port. */
export async function listen(
  app: RequestListener,
  { settings, onClose }: Infrastructure,
): Promise<number> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  server.on('clientError', refuseMalformedHttp);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  onClose(prepareToDrain(server));
  return (server.address() as AddressInfo).port;
}
