import { QueryClient } from '@tanstack/react-query';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { deleteCard } from '@/db/cards';
import { listDecks } from '@/db/deck-list';
import { createDeck } from '@/db/decks';
import { gradeCard } from '@/db/grades';
import { recordTranslation } from '@/db/history';
import { readSyncStatus } from '@/db/sync-state';
import { createHttpApi } from '@/services/api/http-api';
import { createLibrary } from '@/services/library/library';
import { useSessionStore } from '@/stores/session-store';
import { seedLargeAccount } from '@/test/support/large-account';
import { addCard, createMemoryFiles } from '@/test/support/test-database';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

import { createSync } from './sync';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: () => null, setItem() {} },
}));

let server, api, library, sync, owner;

beforeAll(async () => {
  server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
});
afterAll(() => server.close());

beforeEach(async () => {
  api = createHttpApi({
    baseUrl: server.url,
    getToken: () => useSessionStore.getState().token,
    onTokenRefused: () => useSessionStore.setState({ token: null }),
  });
  library = createLibrary({ databaseFiles: createMemoryFiles(), queryClient: new QueryClient() });
  sync = createSync({ api, library });
  owner = await server.signUp();
  await signIn(owner);
});

async function signIn({ user, token }) {
  await library.open(user.id);
  useSessionStore.setState({ user, token });
}

async function countOnServer(table, { user }) {
  const { rowCount } = await server.db.query(`SELECT FROM ${table} WHERE user_id = $1`, [user.id]);
  return rowCount;
}

test('grades that meet a 401 wait for their owner, unseen by whoever signs in next', async () => {
  const { db } = library.current();
  const deck = await createDeck(db, 'Travel');
  for (const front of ['uno', 'dos', 'tres']) {
    await gradeCard(db, await addCard(db, deck.id, front), 'good');
  }
  await server.db.query('DELETE FROM sign_ins WHERE user_id = $1', [owner.user.id]);
  await Promise.all([1, 2, 3, 4].map(() => sync.flush()));
  expect(useSessionStore.getState().token).toBeNull();

  const visitor = await server.signUp();
  await signIn(visitor);
  await sync.flush();
  expect(await listDecks(library.current().db)).toEqual([]);
  expect(await countOnServer('applied_changes', visitor)).toBe(0);

  await signIn(await server.signIn(owner.user));
  await Promise.all([sync.flush(), sync.flush()]);
  expect(await countOnServer('review_logs', owner)).toBe(3);
  expect(await library.countUnsynced()).toBe(0);
});

test("rows are never sent with another account's token", async () => {
  const visitor = await server.signUp();
  await createDeck(library.current().db, 'Private');

  const flushing = sync.flush();
  useSessionStore.setState({ user: visitor.user, token: visitor.token });
  await flushing;
  expect(await countOnServer('decks', visitor)).toBe(0);
  expect(await library.countUnsynced()).toBe(1);
});

test("the guest's history goes to the next account that signs in, and no further", async () => {
  await library.open(null);
  await recordTranslation(library.current().db, {
    sourceLang: 'en',
    targetLang: 'es',
    sourceText: 'dog',
    translatedText: 'perro',
    inputMode: 'text',
  });
  const counts = [];
  for (const account of [owner, await server.signUp()]) {
    await signIn(account);
    await sync.flush();
    await library.open(null);
    counts.push(await countOnServer('history_entries', account));
  }
  expect(counts).toEqual([1, 0]);
});

test('erasing leaves the guest, and nothing of the account', async () => {
  await createDeck(library.current().db, 'Travel');
  await library.open(null);
  await library.erase(owner.user.id);
  expect(library.current().userId).toBeNull();

  await library.open(owner.user.id);
  expect(await listDecks(library.current().db)).toEqual([]);
});

test('listeners hear of stored and of refused changes', async () => {
  const events = [];
  for (const event of ['stored', 'refused']) sync.on(event, () => events.push(event));

  await createDeck(library.current().db, 'Travel');
  await sync.flush();
  await sync.flush();
  await deleteCard(library.current().db, crypto.randomUUID());
  await sync.flush();
  expect(events).toEqual(['stored', 'refused']);
});

test('a device has one request under way at a time', async () => {
  const { call } = api;
  const events = [];
  vi.spyOn(api, 'call').mockImplementation((...request) => {
    events.push('sent');
    return call(...request).finally(() => events.push('answered'));
  });

  await Promise.all([sync.flush(), sync.flush()]);
  expect(events).toEqual(['sent', 'answered', 'sent', 'answered']);
});

test('a new device can wait for every card of a large account, without its logs', async () => {
  await seedLargeAccount(server.db, owner.user.id, 1200);
  await sync.pullCards();

  const { db } = library.current();
  const decks = await listDecks(db);
  expect(decks.reduce((total, { cardCount }) => total + cardCount, 0)).toBe(1200);
  expect((await readSyncStatus(db)).firstSyncProgress).not.toBeNull();
});
