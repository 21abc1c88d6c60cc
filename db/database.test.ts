import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createTestClock } from '@/test/support/test-clock';
import { openMemoryConnection, openTestDatabase } from '@/test/support/test-database';

import { openDatabase } from './database';
import { listDecks } from './deck-list';
import { createDeck } from './decks';

async function openTwice(between) {
  const connection = await openMemoryConnection();
  const options = { connection, clock: createTestClock(), newId: randomUUID, syncs: true };
  await between(await openDatabase(options), connection);
  return openDatabase(options);
}

test('a failed write leaves nothing behind, and does not stop the one that overlaps it', async () => {
  const db = await openTestDatabase();
  await createDeck(db, 'Travel');
  const writers = [];
  db.onWrite((writer) => writers.push(writer));

  const failing = db.write(async (turn) => {
    await turn.query('DELETE FROM decks');
    throw new Error('Cut off');
  });
  const overlapping = createDeck(db, 'Exam');

  await expect(failing).rejects.toThrow('Cut off');
  await overlapping;
  expect((await listDecks(db)).map((deck) => deck.name)).toEqual(['Travel', 'Exam']);
  expect(writers).toEqual(['user']);
});

test('opening again keeps what was stored', async () => {
  const db = await openTwice((first) => createDeck(first, 'Travel'));
  expect(await listDecks(db)).toHaveLength(1);
});

test('a database from a newer release is left alone', async () => {
  const opening = openTwice((_first, connection) => connection.execute('PRAGMA user_version = 99'));
  await expect(opening).rejects.toThrow('newer');
});

test('the duplicate check finds a match key through an index', async () => {
  const db = await openTestDatabase();
  const plan = await db.read((turn) =>
    turn.query(`EXPLAIN QUERY PLAN SELECT * FROM cards WHERE matchKey = 'hola'`),
  );
  expect(plan).toMatchObject([{ detail: expect.stringContaining('USING INDEX cardsByMatchKey') }]);
});
