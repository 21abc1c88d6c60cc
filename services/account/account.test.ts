import { QueryClient } from '@tanstack/react-query';
import { userSchema } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';

import { listDecks } from '@/db/deck-list';
import { createDeck } from '@/db/decks';
import { listHistory, recordTranslation } from '@/db/history';
import { createHttpApi } from '@/services/api/http-api';
import { createLibrary } from '@/services/library/library';
import { createSync } from '@/services/sync/sync';
import { resetWithAccount, useSessionStore } from '@/stores/session-store';
import { useSettingsStore } from '@/stores/settings-store';
import { tokenWorks } from '@/test/support/accounts';
import { createMemoryFiles, EVERYTHING } from '@/test/support/test-database';
import { startTestServer } from '@/test/support/test-server';

import { createAccount } from './account';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: () => null, setItem() {} },
}));

let server, keychain, services, account, owner;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  useSessionStore.setState({ user: null, token: null });
  useSettingsStore.setState({ hasOnboarded: true });
  keychain = new Map();
  services = createTestServices(keychain);
  account = createAccount(services);
  owner = await server.signUp();
  await account.restore();
});

function createTestServices(stored) {
  const queryClient = new QueryClient();
  const databaseFiles = createMemoryFiles();
  const library = createLibrary({ databaseFiles, queryClient });
  const getToken = () => useSessionStore.getState().token;
  const api = createHttpApi({ baseUrl: server.url, getToken, onTokenRefused() {} });
  return {
    apiUrl: server.url,
    api,
    queryClient,
    databaseFiles,
    library,
    sync: createSync({ api, library }),
    audio: { clearCache: vi.fn() },
    notifications: { clearReminders: vi.fn() },
    secrets: {
      get: async (name) => stored.get(name) ?? null,
      set: async (name, value) => stored.set(name, value),
      remove: async (name) => stored.delete(name),
    },
  };
}

const openDatabase = () => services.library.current().db;

async function enterWithDeck() {
  await account.enter(owner);
  await createDeck(openDatabase(), 'Travel');
}

async function decksLeftOnDevice() {
  await services.library.open(owner.user.id);
  return listDecks(openDatabase());
}

test('a guest’s history joins the account, and leaves with it', async () => {
  const dog = { sourceLang: 'en', targetLang: 'es', sourceText: 'dog', translatedText: 'perro' };
  await recordTranslation(openDatabase(), { ...dog, inputMode: 'text' });
  await account.enter(owner);
  expect(await listHistory(openDatabase(), EVERYTHING)).toMatchObject([dog]);
  await account.signOut();
  expect(await listHistory(openDatabase(), EVERYTHING)).toEqual([]);
});

test('a user whose time zone the device does not know can sign in', async () => {
  const user = userSchema.parse({ ...owner.user, timezone: 'America/Newly_Named' });
  await account.enter({ ...owner, user });
  expect(useSessionStore.getState().token).toBe(owner.token);
});

test.each(['signOut', 'delete'])(
  '%s clears the library, token, cached replies, audio and reminders',
  async (leave) => {
    await enterWithDeck();
    await services.sync.flush();
    services.queryClient.setQueryData(['league'], 'gold');

    await account[leave]();

    expect(useSessionStore.getState()).toEqual({ user: null, token: null });
    expect(services.queryClient.getQueryData(['league'])).toBeUndefined();
    expect(services.audio.clearCache).toHaveBeenCalledOnce();
    expect(services.notifications.clearReminders).toHaveBeenCalledOnce();
    expect(await decksLeftOnDevice()).toEqual([]);
    await vi.waitUntil(() => keychain.size === 0, 30_000);
    expect(await tokenWorks(server, owner.token)).toBe(false);
  },
);

test.each([
  ['secrets', 'set'],
  ['databaseFiles', 'open'],
  ['databaseFiles', 'remove'],
])('if %s.%s fails in a sign-out, the open library is still the user’s', async (part, method) => {
  await account.enter(owner);
  vi.spyOn(services[part], method).mockRejectedValueOnce(new Error('Out of order'));

  await expect(account.signOut()).rejects.toThrow('Out of order');
  expect(services.library.current().userId).toBe(useSessionStore.getState().user?.id ?? null);

  await account.signOut();
  expect(useSessionStore.getState()).toEqual({ user: null, token: null });
});

test('a deletion that the server refuses removes nothing from the device', async () => {
  await enterWithDeck();
  await owner.http.post('/auth/logout');
  await expect(account.delete()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await decksLeftOnDevice()).toHaveLength(1);
});

test('a refusal clears only the token, and a late one for an older token nothing', async () => {
  await enterWithDeck();
  await account.expire('an older token');
  expect(useSessionStore.getState().token).toBe(owner.token);

  await account.expire(owner.token);
  expect(useSessionStore.getState()).toMatchObject({ user: { id: owner.user.id }, token: null });
  expect(keychain.size).toBe(0);
  expect(await listDecks(openDatabase())).toHaveLength(1);
});

test('a new install ends the token that an earlier one left in the keychain', async () => {
  useSettingsStore.setState({ hasOnboarded: false });
  keychain.set('token', owner.token);
  await account.restore();
  await vi.waitUntil(() => keychain.size === 0, 30_000);
  expect(await tokenWorks(server, owner.token)).toBe(false);
});

test('a store that goes with the account outlives signing in, but not signing out', async () => {
  const store = createStore(() => ({ draft: '' }));
  resetWithAccount(store);
  store.setState({ draft: 'hola' });
  await account.enter(owner);
  expect(store.getState().draft).toBe('hola');
  await account.signOut();
  expect(store.getState().draft).toBe('');
});
