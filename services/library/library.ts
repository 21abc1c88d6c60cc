import type { QueryKey } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { openDatabase, type Database } from '@/db/database';
import { adoptHistory } from '@/db/history';
import { readSyncStatus } from '@/db/sync-state';
import type { Services } from '@/services/services';

/** `userId` is null for the guest. */
export type OpenLibrary = { userId: string | null; db: Database };

/** The decks, cards and history on this device: a database for each account, and one for the guest. */
export type Library = {
  /** Switches to the account, which takes over the guest's history, or with null to the guest. */
  open(userId: string | null): Promise<void>;
  /** Deletes the database of an account that is no longer open. */
  erase(userId: string): Promise<void>;
  /** The open account's changes that the server does not have. */
  countUnsynced(): Promise<number>;
  current(): OpenLibrary;
  /** Returns the function that stops listening. */
  onSwitch(listener: () => void): () => void;
};

/** Every query under this key is read again after a write to that database. */
export function libraryKey(userId: string | null): QueryKey {
  return ['library', userId];
}

function fileName(userId: string | null): string {
  return `${userId ?? 'guest'}.db`;
}

export function createLibrary({
  databaseFiles,
  queryClient,
}: Pick<Services, 'databaseFiles' | 'queryClient'>): Library {
  const store = createStore<OpenLibrary | null>(() => null);
  const switching = new Mutex();

  function current(): OpenLibrary {
    const library = store.getState();
    if (!library) throw new Error('No library is open yet');
    return library;
  }

  async function switchTo(userId: string | null): Promise<void> {
    const previous = store.getState();
    if (previous?.userId === userId) return;

    const db = await openDatabase({
      connection: await databaseFiles.open(fileName(userId)),
      clock: { now: () => new Date() },
      newId: randomUUID,
      syncs: userId !== null,
    });
    if (previous?.userId === null) await adoptHistory(db, previous.db);
    db.onWrite(() => void queryClient.invalidateQueries({ queryKey: libraryKey(userId) }));
    store.setState({ userId, db });
    await previous?.db.close();
  }

  return {
    open: (userId) => switching.runExclusive(() => switchTo(userId)),
    erase: (userId) => switching.runExclusive(() => databaseFiles.remove(fileName(userId))),
    countUnsynced: async () => (await readSyncStatus(current().db)).unsynced,
    current,
    onSwitch: store.subscribe,
  };
}
