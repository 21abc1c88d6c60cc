import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestClock } from '@/test/support/test-clock';
import { addCard, openTestDatabase } from '@/test/support/test-database';

import { findCard } from './card-list';
import { listDecks } from './deck-list';
import { createDeck, deleteDeck } from './decks';
import { gradeCard, undoGrade } from './grades';
import { listReviewDays } from './review-logs';
import { countDue, findNextDueDate, readForecast, readReviewQueue } from './review-queue';
import { readSyncStatus } from './sync-state';

const clock = createTestClock();
let db, deckId;

/** Puts the device in a zone, at a time on that zone's clocks. */
function travel(zone: string, wallTime: string) {
  vi.stubEnv('TZ', zone);
  clock.set(wallTime);
}

async function addCards(deck, count, prefix) {
  const cards = [];
  for (let index = 0; index < count; index++) cards.push(await addCard(db, deck, prefix + index));
  return cards;
}

beforeEach(async () => {
  travel('Europe/Berlin', '2027-06-10T12:00');
  db = await openTestDatabase({ clock });
  deckId = (await createDeck(db, 'Travel')).id;
});
afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-03-27T23:30', '2027-03-28', '2027-03-28T21:30:00.000Z'],
  ['2027-10-31T00:30', '2027-11-01', '2027-10-31T23:30:00.000Z'],
])('Good in Berlin at %s, as the clocks change, is due on %s', async (now, dueDate, dueAt) => {
  clock.set(now);
  const { after } = await gradeCard(db, await addCard(db, deckId, 'hola'), 'good');
  expect(after).toMatchObject({ dueDate, dueAt });
});

test('a card is due from the start of its date, wherever the user is', async () => {
  await gradeCard(db, await addCard(db, deckId, 'hola'), 'good');

  travel('Asia/Tokyo', '2027-06-11T06:00');
  expect(await countDue(db, null)).toMatchObject({ dueCount: 1 });
  travel('America/New_York', '2027-06-10T19:00');
  expect(await countDue(db, null)).toMatchObject({ dueCount: 0 });
  expect(await findNextDueDate(db, deckId)).toBe('2027-06-11');
});

test('385 overdue and 15 new in each of two decks: 405 are served and 10 wait', async () => {
  for (const card of await addCards(deckId, 385, 'old')) await gradeCard(db, card, 'good');
  clock.set('2027-06-20T12:00');
  await addCards(deckId, 15, 'first');
  await addCards((await createDeck(db, 'Exam')).id, 15, 'second');

  const queue = await readReviewQueue(db, null, 1000);
  expect(queue).toMatchObject({ dueCount: 405, newWaiting: 10 });
  expect(queue.cards).toHaveLength(405);
  expect(await listDecks(db)).toMatchObject([{ dueCount: 400 }, { dueCount: 15 }]);
  expect((await readReviewQueue(db, deckId, 1000)).cards).toHaveLength(400);

  for (const card of queue.cards) await gradeCard(db, card, 'good');
  expect(await listDecks(db)).toMatchObject([{ dueCount: 0 }, { dueCount: 0, newWaiting: 10 }]);
  const forecast = await readForecast(db, null);
  expect(forecast.map((day) => day.dueCount)).toEqual([30, 0, 385, 0, 0, 0, 0]);
  expect(forecast[0].date).toBe('2027-06-21');
});

test("the most overdue come first, then today's saves, then the oldest new cards", async () => {
  const late = await addCard(db, deckId, 'late');
  await gradeCard(db, await addCard(db, deckId, 'very late'), 'good');
  await addCard(db, deckId, 'oldest');
  clock.set('2027-06-12T12:00');
  await gradeCard(db, late, 'good');
  await addCard(db, deckId, 'old');
  clock.set('2027-06-15T12:00');
  await addCard(db, deckId, 'today');

  const { cards } = await readReviewQueue(db, null, 10);
  expect(cards.map((card) => card.front)).toEqual(['very late', 'late', 'today', 'oldest', 'old']);
  expect((await readReviewQueue(db, null, 3)).cards).toEqual(cards.slice(0, 3));
});

test('undoing the 20th new card makes it new again, with 19 used', async () => {
  const cards = await addCards(deckId, 25, 'word');
  let grading;
  for (const card of cards.slice(0, 20)) grading = await gradeCard(db, card, 'good');
  expect(await countDue(db, null)).toEqual({ dueCount: 0, newWaiting: 5 });

  await undoGrade(db, grading);
  expect(await findCard(db, cards[19].id)).toEqual(cards[19]);
  expect(await countDue(db, null)).toEqual({ dueCount: 1, newWaiting: 5 });
  expect(await listReviewDays(db)).toEqual([{ date: '2027-06-10', cardsReviewed: 19 }]);
});

test('Good tapped twice writes one log', async () => {
  const card = await addCard(db, deckId, 'hola');
  const gradings = await Promise.all([gradeCard(db, card, 'good'), gradeCard(db, card, 'good')]);
  expect(gradings[1]).toBeNull();
  expect(await db.read((turn) => turn.query('SELECT * FROM reviewLogs'))).toEqual([
    gradings[0].log,
  ]);
  expect(await findCard(db, card.id)).toMatchObject({ intervalDays: 1, repetitions: 1 });
});

test('a grade whose last step fails leaves no log, no XP and nothing to sync', async () => {
  const card = await addCard(db, deckId, 'hola');
  const status = await readSyncStatus(db);
  await db.write((turn) =>
    turn.query(`CREATE TRIGGER fail BEFORE UPDATE ON cards BEGIN SELECT RAISE(ABORT, 'Full'); END`),
  );

  await expect(gradeCard(db, card, 'good')).rejects.toThrow('Full');
  expect(await db.read((turn) => turn.query('SELECT * FROM reviewLogs'))).toEqual([]);
  expect(await listReviewDays(db)).toEqual([]);
  expect(await readSyncStatus(db)).toEqual(status);
});

test('a log keeps its date when the user travels', async () => {
  travel('Asia/Tokyo', '2027-06-11T06:00');
  await gradeCard(db, await addCard(db, deckId, 'hola'), 'good');
  travel('America/New_York', '2027-06-10T19:00');
  await gradeCard(db, await addCard(db, deckId, 'adiós'), 'good');

  expect(await listReviewDays(db)).toEqual([
    { date: '2027-06-10', cardsReviewed: 1 },
    { date: '2027-06-11', cardsReviewed: 1 },
  ]);
});

test('a day counts each card once, even after its deck is deleted', async () => {
  const first = await gradeCard(db, await addCard(db, deckId, 'hola'), 'again');
  const second = await gradeCard(db, first.after, 'good');
  clock.set('2027-06-11T12:00');
  await undoGrade(db, await gradeCard(db, second.after, 'good'));
  await deleteDeck(db, deckId);

  expect(await listReviewDays(db)).toEqual([{ date: '2027-06-10', cardsReviewed: 1 }]);
  expect(await findNextDueDate(db, null)).toBeNull();
});
