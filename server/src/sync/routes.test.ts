import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BYTES, MAX_SYNC_CHANGES } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { deleteCard, editCard, moveCard } from '@/db/cards';
import { createDeck, deleteDeck, renameDeck, starDeck } from '@/db/decks';
import { gradeCard, undoGrade } from '@/db/grades';
import { clearHistory, recordTranslation } from '@/db/history';
import { readSyncRequest } from '@/db/sync-state';
import { addCard } from '@/test/support/test-database';
import { createDevice } from '@/test/support/test-device';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

const SECRET_LOOKUP = {
  sourceLang: 'en',
  targetLang: 'es',
  sourceText: 'secret',
  translatedText: 'secreto',
  inputMode: 'text',
} as const;

let server, account, device;

beforeAll(async () => {
  server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.signUp();
  device = await createDevice(server, account);
});

function post(changes, { http } = account) {
  const withIds = changes.map((change) => ({ id: randomUUID(), ...change }));
  return http.post('/sync').send({ cursor: null, changes: withIds });
}

function newDeck(fields = {}) {
  const createdAt = new Date().toISOString();
  return {
    kind: 'deck.create',
    deckId: randomUUID(),
    name: 'Deck',
    createdAt,
    stamp: 1,
    ...fields,
  };
}

async function syncSecrets() {
  const deck = await createDeck(device.db, 'secret deck');
  const card = await addCard(device.db, deck.id, 'secreto', 'secret');
  const grading = await gradeCard(device.db, card, 'good');
  await recordTranslation(device.db, SECRET_LOOKUP);
  const { changes } = await readSyncRequest(device.db);
  await device.sync();
  return { deck, card, grading, changes };
}

async function pullAfresh() {
  const fresh = await createDevice(server, account);
  await fresh.sync();
  return fresh.contents();
}

test("one account can neither read nor change another's rows, even with their ids", async () => {
  const otherDeck = await createDeck(device.db, 'Exam');
  const { deck, card, grading, changes: creations } = await syncSecrets();
  const before = await pullAfresh();

  await renameDeck(device.db, deck.id, 'Taken');
  await starDeck(device.db, deck.id, true);
  await addCard(device.db, deck.id, 'planted');
  await editCard(device.db, card.id, { back: 'changed' });
  await gradeCard(device.db, grading.after, 'again');
  await undoGrade(device.db, grading);
  await moveCard(device.db, card.id, otherDeck.id);
  await deleteCard(device.db, card.id);
  await deleteDeck(device.db, deck.id);
  await clearHistory(device.db);
  const { changes } = await readSyncRequest(device.db);

  const stranger = await server.signUp();
  const { body } = await post(changes, stranger).expect(200);
  expect(body.refused.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
  expect(Object.values(body.rows).flat()).toEqual([]);

  const sameIds = JSON.parse(JSON.stringify(creations).replaceAll('secret', 'copy'));
  const { text } = await post(sameIds, stranger).expect(200);
  expect(text).not.toContain('secret');
  expect(await pullAfresh()).toEqual(before);
});

test('a sync needs a token', async () => {
  await post([], { http: server.guest }).expect(401);
});

test('a request past the stated size is refused whole', async () => {
  await post(Array.from({ length: MAX_SYNC_CHANGES + 1 }, () => newDeck())).expect(400);
  await post([newDeck({ name: 'x'.repeat(MAX_SYNC_BYTES) })]).expect(413);
  expect((await pullAfresh()).decks).toEqual([]);
});

test.each([
  { kind: 'xp.set' },
  { name: 'x'.repeat(51) },
  { name: '\0' },
  { deckId: "' OR 1=1" },
  { stamp: 1e30 },
  { createdAt: '0000-01-01T00:00:00.000Z' },
  { createdAt: '2027-02-30T00:00:00.000Z' },
])('a change with %j is refused without blocking the rest', async (fault) => {
  const id = randomUUID();
  const { body } = await post([newDeck({ id, ...fault }), newDeck()]).expect(200);
  expect(body.refused).toEqual([{ id, reason: expect.stringContaining(Object.keys(fault)[0]) }]);
  expect(body.rows.decks).toHaveLength(1);
});

test('a change is applied once, whatever the case of its id, and its row always comes back', async () => {
  const deck = newDeck();
  const star = { id: randomUUID(), kind: 'deck.star', deckId: deck.deckId, stamp: 2 };
  const { body: first } = await post([deck, { ...star, isFavorite: true }]);

  const repeat = { ...star, id: star.id.toUpperCase(), isFavorite: false };
  const { body } = await account.http
    .post('/sync')
    .send({ cursor: first.cursor, changes: [repeat, repeat] });
  expect(body).toMatchObject({ refused: [], rows: { decks: [{ isFavorite: true }] } });
});

test('a sync cannot set Pro', async () => {
  const fields = { level: 'C1', isPro: true, proUntil: '2100-01-01' };
  await post([{ kind: 'profile.set', fields, stamp: 1 }]).expect(200);
  const { rows } = await server.db.query('SELECT * FROM users WHERE id = $1', [account.user.id]);
  expect(rows).toMatchObject([{ level: 'C1', pro_until: null }]);
});

test('a sync cannot set XP, the streak, a league place or the tutor’s allowance', async () => {
  const readAll = () =>
    Promise.all(
      ['/progress', '/league', '/practice'].map(
        async (path) => (await account.http.get(path).expect(200)).body,
      ),
    );
  const before = await readAll();
  const fields = { todayXp: 50, weeklyXp: 50, streak: { current: 9 }, freeMessagesLeft: 99 };
  await post([{ kind: 'profile.set', fields, stamp: 1 }]).expect(200);
  expect(await readAll()).toEqual(before);
});

test('deleting leaves marks with no text, and the logs', async () => {
  const { deck } = await syncSecrets();
  await deleteDeck(device.db, deck.id);
  await clearHistory(device.db);
  await device.sync();

  for (const table of ['decks', 'cards', 'history_entries', 'review_logs']) {
    const { rows } = await server.db.query(`SELECT * FROM ${table} WHERE user_id = $1`, [
      account.user.id,
    ]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('secret');
  }
});

test('new cards in a favourite deck give one notice for the batch', async () => {
  const queue = vi.spyOn(server.notifier, 'queue');
  const favorite = await createDeck(device.db, 'Travel');
  await starDeck(device.db, favorite.id, true);
  const card = await addCard(device.db, favorite.id, 'uno');
  await addCard(device.db, favorite.id, 'dos');
  await deleteCard(device.db, (await addCard(device.db, favorite.id, 'undone')).id);
  await addCard(device.db, (await createDeck(device.db, 'Exam')).id, 'tres');

  await device.send(await readSyncRequest(device.db));
  await editCard(device.db, card.id, { back: 'one' });
  await device.sync();
  const notices = queue.mock.calls.flatMap(([, queued]) => queued);
  expect(notices.filter(({ kind }) => kind === 'favoriteDeck')).toMatchObject([
    { userId: account.user.id, deckName: 'Travel', newCards: 2 },
  ]);
});
