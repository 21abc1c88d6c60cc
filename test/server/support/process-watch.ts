import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

/** Counts the living Node processes that inherit `environment`: each holds one connection open. */
export async function startProcessWatch() {
  const watch = createServer((socket) => socket.resume());
  await once(watch.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void watch.close());

  const checkIn = `
    import { connect } from 'node:net';
    import { isMainThread } from 'node:worker_threads';
    if (isMainThread) connect(${(watch.address() as AddressInfo).port}, '127.0.0.1').unref();`;
  return {
    environment: { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(checkIn)}` },
    countAlive: promisify(watch.getConnections.bind(watch)),
  };
}
