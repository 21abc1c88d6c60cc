import { MAX_BACK_LENGTH, MAX_SYNC_CHANGES, NEW_CARDS_PER_DAY } from '@wordwren/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { findCard } from '@/db/card-list';
import { deleteCard, editCard } from '@/db/cards';
import { createDeck, renameDeck } from '@/db/decks';
import { gradeCard, undoGrade } from '@/db/grades';
import { clearHistory, recordTranslation } from '@/db/history';
import { queueChanges, requeueRefused } from '@/db/outbox';
import { countDue } from '@/db/review-queue';
import { readSyncStatus } from '@/db/sync-state';
import { WEEK_MS } from '@/test/support/durations';
import { addCard } from '@/test/support/test-database';
import { createDevice } from '@/test/support/test-device';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

import { exchange } from './exchange';

let server, account, device, other, deckId, card;

beforeAll(async () => {
  server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.signUp();
  device = await createDevice(server, account);
  other = await createDevice(server, account);
  deckId = (await createDeck(device.db, 'Travel')).id;
  card = await addCard(device.db, deckId, 'banco', 'bank');
  await device.sync();
});

function whileUploading(work) {
  return exchange(device.db, (request) => device.send(request).finally(work));
}

test('pulling one row a page breaks no foreign key', async () => {
  await gradeCard(device.db, card, 'good');
  await device.sync();
  await editCard(device.db, card.id, { back: 'bench' });
  await device.sync();
  await renameDeck(device.db, deckId, 'Trips');
  await device.sync();

  await other.sync(1);
  expect(await other.contents()).toEqual(await device.contents());
});

test('a new device can review before its logs come, shows progress, and resumes', async () => {
  device.clock.errorMs = -WEEK_MS;
  await gradeCard(device.db, await addCard(device.db, deckId, 'tren'), 'good');
  await device.sync();
  expect(await readSyncStatus(other.db)).toMatchObject({ firstSyncProgress: 0 });

  await other.syncOnce(3);
  expect(await countDue(other.db, null)).toMatchObject({ dueCount: 2 });
  expect((await other.contents()).reviewLogs).toEqual([]);

  await expect(exchange(other.db, () => Promise.reject(new Error('Cut off')))).rejects.toThrow();
  expect(await readSyncStatus(other.db)).toMatchObject({ firstSyncProgress: 0.75 });
  await other.syncOnce(3);
  expect(await readSyncStatus(other.db)).toMatchObject({ firstSyncProgress: null });
  expect(await other.contents()).toEqual(await device.contents());
});

test('a new device keeps to the daily new-card limit from its first page', async () => {
  for (let index = 0; index < NEW_CARDS_PER_DAY; index++) {
    await gradeCard(device.db, await addCard(device.db, deckId, `word ${index}`), 'good');
  }
  await device.sync();

  await other.syncOnce(2);
  expect(await countDue(other.db, null)).toEqual({ dueCount: 0, newWaiting: 1 });
});

test('a deleted card that a stale device reviews is gone everywhere', async () => {
  await other.sync();
  await deleteCard(device.db, card.id);
  await device.sync();
  const { log } = await gradeCard(other.db, card, 'good');

  for (const each of [other, await createDevice(server, account), device]) {
    await each.sync();
    expect(await each.contents()).toMatchObject({ cards: [], reviewLogs: [log] });
  }
});

test('an edit made while the last is uploading stays pending, and goes next time', async () => {
  await editCard(device.db, card.id, { back: 'first' });
  const result = await whileUploading(() => editCard(device.db, card.id, { back: 'second' }));
  expect(result).toMatchObject({ storedCount: 1, hasMoreToSend: true });
  expect(await findCard(device.db, card.id)).toMatchObject({ back: 'second' });

  await device.sync();
  await other.sync();
  expect(await findCard(other.db, card.id)).toMatchObject({ back: 'second' });
});

test('a losing edit brings back the winner, though the cursor has passed it', async () => {
  await other.sync();
  other.clock.errorMs = WEEK_MS;
  await editCard(other.db, card.id, { back: 'later' });
  await other.sync();

  device.clock.errorMs = -WEEK_MS;
  await whileUploading(() => editCard(device.db, card.id, { back: 'earlier' }));
  await device.sync();
  expect(await findCard(device.db, card.id)).toMatchObject({ back: 'later' });
});

test('a grade undone while it is uploading stays undone', async () => {
  const grading = await gradeCard(device.db, card, 'good');
  await whileUploading(() => undoGrade(device.db, grading));
  expect(await device.contents()).toMatchObject({ cards: [{ intervalDays: 0 }], reviewLogs: [] });
});

test('history reaches other devices, and so does clearing it', async () => {
  const entry = { sourceText: 'dog', translatedText: 'perro', inputMode: 'voice' } as const;
  await recordTranslation(device.db, { ...entry, sourceLang: 'en', targetLang: 'es' });
  await device.sync();
  await other.sync();
  expect((await other.contents()).history).toMatchObject([entry]);

  await clearHistory(other.db);
  await other.sync();
  await device.sync();
  expect((await device.contents()).history).toEqual([]);
});

test('a long queue is sent in requests that fit the limits', async () => {
  for (let index = 0; index < MAX_SYNC_CHANGES + 60; index++) {
    await addCard(device.db, deckId, `${index}`, '語'.repeat(index < 50 ? MAX_BACK_LENGTH : 1));
  }
  await device.sync();
  await other.sync();
  expect((await other.contents()).cards).toHaveLength(MAX_SYNC_CHANGES + 61);
});

test('a refused change is kept for another try, and holds up nothing', async () => {
  const unsent = await createDeck(other.db, 'Not on the server yet');
  await device.db.write((turn) => queueChanges(turn, [{ kind: 'deck.delete', deckId: unsent.id }]));
  await addCard(device.db, deckId, 'tren');

  expect(await device.syncOnce()).toMatchObject({ storedCount: 1, hasMoreToSend: false });
  expect(await readSyncStatus(device.db)).toMatchObject({ unsynced: 1, refused: 1 });

  await other.sync();
  await requeueRefused(device.db);
  await device.sync();
  expect(await readSyncStatus(device.db)).toMatchObject({ unsynced: 0, refused: 0 });
});
