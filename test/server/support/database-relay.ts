import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Stands between a server and its database, so that a test can take the database away. */
export async function startDatabaseRelay(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const database = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  const relay = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(database), socket, () => {});
  });
  const open = (relayPort: number) => once(relay.listen(relayPort, '127.0.0.1'), 'listening');

  function cut() {
    relay.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  await open(0);
  onTestFinished(cut);
  const relayPort = (relay.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(relayPort));
  return { url: url.href, cut, restore: () => open(relayPort) };
}
