import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '@/test/support/test-server';

import { allRoutes } from '../routes';

const APRIL = '2027-04-01T00:00:00.000Z';
const MAY = '2027-05-01T00:00:00.000Z';

const store = { isDown: false, expiries: new Map() };
const receipts = {
  async verify(receipt) {
    if (store.isDown) throw new Error('The store is down');
    const expiry = store.expiries.get(receipt);
    return expiry ? { id: receipt, expiresAt: new Date(expiry) } : null;
  },
};
const server = await startTestServer({ replace: () => ({ receipts }) });

beforeEach(() => {
  server.clock.set('2027-03-01T00:00:00Z');
  store.isDown = false;
});
afterAll(server.close);

const redeem = ({ http }, receipt, takeOver) => http.post('/receipts').send({ receipt, takeOver });
const entitlementOf = async ({ http }) => (await http.get('/entitlement').expect(200)).body;
const passesGate = async ({ http }) => (await http.get('/stories')).ok;

function pay() {
  const receipt = randomUUID();
  store.expiries.set(receipt, APRIL);
  return receipt;
}

async function subscribe() {
  const buyer = await server.signUp();
  const receipt = pay();
  await redeem(buyer, receipt).expect(200, { isPro: true, proUntil: APRIL });
  return { buyer, receipt };
}

test('every Pro route checks the token, then Pro, then the body', async () => {
  const free = await server.signUp();
  const contracts = allRoutes(server)
    .map(({ contract }) => contract)
    .filter(({ path }) => /^\/(stories|scan|pronunciation\/score)/.test(path));
  expect(contracts).not.toEqual([]);

  for (const { method, path } of contracts) {
    await server.guest[method](path).send('{broken').expect(401);
    const { body } = await free.http[method](path).send('{broken').expect(403);
    expect(body.error.code).toBe('pro_required');
  }
});

test('a receipt opens the gates, and a lapse closes them', async () => {
  const { buyer } = await subscribe();
  expect(await passesGate(buyer)).toBe(true);

  server.clock.set(APRIL);
  expect(await passesGate(buyer)).toBe(false);
  expect(await entitlementOf(buyer)).toEqual({ isPro: false, proUntil: APRIL });
});

test('a receipt that the store does not know opens nothing', async () => {
  const user = await server.signUp();
  expect((await redeem(user, 'forged')).body.error.code).toBe('invalid_receipt');
  expect(await entitlementOf(user)).toEqual({ isPro: false, proUntil: null });
});

test('a renewal is picked up with no new receipt, even if the store is late with it', async () => {
  const { buyer, receipt } = await subscribe();
  server.clock.set(APRIL);
  expect((await entitlementOf(buyer)).isPro).toBe(false);

  store.expiries.set(receipt, MAY);
  expect(await entitlementOf(buyer)).toEqual({ isPro: true, proUntil: MAY });
  expect(await passesGate(buyer)).toBe(true);
});

test('a refund ends Pro early', async () => {
  const { buyer, receipt } = await subscribe();
  store.expiries.set(receipt, '2027-03-02');
  server.clock.set('2027-03-03');
  expect((await entitlementOf(buyer)).isPro).toBe(false);
});

test('a store that is down takes nothing away', async () => {
  const { buyer, receipt } = await subscribe();
  store.isDown = true;
  server.clock.set('2027-03-15');
  expect((await redeem(buyer, receipt)).body.error.code).toBe('unavailable');
  expect(await entitlementOf(buyer)).toEqual({ isPro: true, proUntil: APRIL });
});

test('a subscription moves to another account only when that account asks to take it over', async () => {
  const { buyer, receipt } = await subscribe();
  const other = await server.signUp();

  await redeem(other, receipt).expect(200);
  expect([await passesGate(buyer), await passesGate(other)]).toEqual([true, false]);
  await redeem(other, receipt, true).expect(200);
  expect([await passesGate(buyer), await passesGate(other)]).toEqual([false, true]);
});

test('one receipt sent by 8 accounts at once leaves one of them Pro', async () => {
  const receipt = pay();
  const users = await Promise.all(Array.from({ length: 8 }, () => server.signUp()));
  await Promise.all(users.map((user) => redeem(user, receipt, true).expect(200)));
  expect((await Promise.all(users.map(passesGate))).filter(Boolean)).toHaveLength(1);
});

test('Pro that an operator gave outlasts a shorter subscription', async () => {
  const user = await server.signUp({ isPro: true });
  await redeem(user, pay()).expect(200);
  server.clock.set(MAY);
  expect((await entitlementOf(user)).isPro).toBe(true);
});

test('with no verifier, no receipt is accepted', async () => {
  const bare = await startTestServer();
  onTestFinished(bare.close);
  expect((await redeem(await bare.signUp(), pay())).body.error.code).toBe('not_configured');
});
