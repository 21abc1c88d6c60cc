import { afterAll, beforeAll, expect, test } from 'vitest';

import { logIn, register, tablesThatHold, tokenWorks } from '@/test/support/accounts';
import { seedLargeAccount } from '@/test/support/large-account';
import { earnersOf } from '@/test/support/progress-server';
import { startTestServer } from '@/test/support/test-server';

import { issueCode } from './codes';

/** Tables whose rows belong to nobody. Any other must cascade from `users`. */
const OWNERLESS_TABLES = /^(dictionary_\w+|leagues|\w*migrations|platform_nonces|rate_limits)$/;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createBusyAccount() {
  const account = (await register(server)).body;
  await seedLargeAccount(server.db, account.user.id, 20);
  await earnersOf(server).practise(account, 'story');
  await issueCode(server.db, account.user.email, server.clock.now());
  return account;
}

test('every table in the catalogue goes with its user, unless it is known to have none', async () => {
  const { rows } = await server.db.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND NOT EXISTS (
       SELECT FROM pg_constraint
       WHERE conrelid = format('%I.%I', schemaname, tablename)::regclass
         AND confrelid = 'users'::regclass AND confdeltype = 'c')`,
  );
  const unlinked = rows.map(({ tablename }) => tablename);
  expect(unlinked.filter((name) => !OWNERLESS_TABLES.test(name))).toEqual(['users']);
});

test('deleting an account leaves nothing of it in any table, and all of another', async () => {
  const { user, token } = await createBusyAccount();
  const neighbour = await createBusyAccount();
  const filled = await tablesThatHold(server, user.id);
  expect(filled).toEqual(expect.arrayContaining(['cards', 'review_logs', 'league_members']));

  await server.guest.delete('/account').auth(token, { type: 'bearer' }).expect(200);

  expect(await tablesThatHold(server, user.id)).toEqual([]);
  expect(await tablesThatHold(server, user.email)).toEqual([]);
  expect(await tablesThatHold(server, neighbour.user.id)).toEqual(filled);
  expect(await tokenWorks(server, token)).toBe(false);
  await logIn(server, user.email).expect(401);
  await register(server, { email: user.email }).expect(200);
});
