import { beforeEach, expect, test } from 'vitest';

import { HOUR_MS } from '@/test/support/durations';
import { createTestClock } from '@/test/support/test-clock';
import { EVERYTHING, openTestDatabase } from '@/test/support/test-database';

import {
  adoptHistory,
  clearHistory,
  deleteHistoryEntry,
  findHistoryEntry,
  listHistory,
  recordTranslation,
} from './history';
import { readSyncStatus } from './sync-state';

const clock = createTestClock();
let db;

beforeEach(async () => {
  db = await openTestDatabase({ clock, syncs: false });
});

async function translate(texts: string[], fields = {}) {
  for (const sourceText of texts) {
    clock.advance(700);
    const draft = { sourceLang: 'en', targetLang: 'es', inputMode: 'text', ...fields } as const;
    await recordTranslation(db, { translatedText: 'traducción', sourceText, ...draft });
  }
}

async function rows(page = {}) {
  return (await listHistory(db, { ...EVERYTHING, ...page })).map((entry) => entry.sourceText);
}

test('typing with pauses, then reopening the result, leaves one row', async () => {
  await translate(['go', 'good', 'good nightt', 'good night', 'good night']);
  expect(await rows()).toEqual(['good night']);
});

test('another word, a later visit, another language and speech each get a row', async () => {
  await translate(['dog', 'car']);
  clock.advance(HOUR_MS);
  await translate(['carp']);
  await translate(['carpet'], { targetLang: 'fr' });
  await translate(['carpets'], { targetLang: 'fr', inputMode: 'voice' });
  expect(await rows()).toEqual(['carpets', 'carpet', 'carp', 'car', 'dog']);
});

test('typing through or up to an older row keeps it, once', async () => {
  await translate(['go', 'carpet']);
  clock.advance(HOUR_MS);
  await translate(['go', 'good', 'car', 'carpet']);
  expect(await rows()).toEqual(['carpet', 'good', 'go']);
});

test('reopening a shorter row keeps the text that was just typed', async () => {
  await translate(['good', 'dog', 'good night', 'good']);
  expect(await rows()).toEqual(['good', 'good night', 'dog']);
});

test('an entry is found by its text and languages', async () => {
  await translate(['dog'], { translatedText: 'perro' });
  const query = { text: 'dog ', sourceLang: 'en', targetLang: 'es' } as const;
  expect(await findHistoryEntry(db, query)).toMatchObject({ translatedText: 'perro' });
  expect(await findHistoryEntry(db, { ...query, targetLang: 'fr' })).toBeNull();
});

test('search, delete one and delete all', async () => {
  await translate(['tree'], { translatedText: 'Árbol' });
  await translate(['dog', 'cat']);
  expect(await rows({ search: 'arbol' })).toEqual(['tree']);

  const [newest] = await listHistory(db, EVERYTHING);
  await deleteHistoryEntry(db, newest.id);
  expect(await rows()).toEqual(['dog', 'tree']);
  await clearHistory(db);
  expect(await rows()).toEqual([]);
});

test("a guest's history moves into the account, and only then waits to sync", async () => {
  await translate(['dog', 'cat']);
  expect(await readSyncStatus(db)).toMatchObject({ unsynced: 0 });

  const account = await openTestDatabase({ clock });
  await adoptHistory(account, db);
  expect(await listHistory(account, EVERYTHING)).toHaveLength(2);
  expect(await readSyncStatus(account)).toMatchObject({ unsynced: 2 });
  expect(await rows()).toEqual([]);
});
