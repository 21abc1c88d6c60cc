import { syncContract, type SyncRequest } from '@wordwren/core';

import { createHttpApi } from '../../services/api/http-api';
import { exchange } from '../../services/sync/exchange';
import { openTestDatabase } from './test-database';

const SYNCED_TABLES = ['decks', 'cards', 'reviewLogs', 'reviewDays', 'history', 'profileFields'];

/** The app's own database and sync code, signed in to a test server and on that server's clock. */
export async function createDevice(server, { token }: { token: string }) {
  const api = createHttpApi({ baseUrl: server.url, getToken: () => token, onTokenRefused() {} });
  const clock = { errorMs: 0, now: () => new Date(server.clock.now().getTime() + clock.errorMs) };
  const db = await openTestDatabase({ clock });
  const send = (request: SyncRequest) => api.call(syncContract, request);
  const syncOnce = (pageRows?: number) => exchange(db, (request) => send({ ...request, pageRows }));

  return {
    db,
    clock,
    send,
    syncOnce,
    async sync(pageRows?: number) {
      let last;
      do last = await syncOnce(pageRows);
      while (last.hasMoreToSend || last.hasMoreToPull);
    },
    /** Everything that must be the same on all of an account's devices. */
    contents: () =>
      db.read(async (turn) => {
        const tables = {};
        for (const table of SYNCED_TABLES) {
          const order = table === 'reviewDays' ? 'date' : 'id';
          tables[table] = await turn.query(`SELECT * FROM ${table} ORDER BY ${order}`);
        }
        return tables;
      }),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;
