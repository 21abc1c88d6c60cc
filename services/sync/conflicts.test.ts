import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { findCard } from '@/db/card-list';
import { deleteCard, editCard, moveCard } from '@/db/cards';
import { listDecks } from '@/db/deck-list';
import { createDeck, deleteDeck, renameDeck, starDeck } from '@/db/decks';
import { gradeCard, undoGrade } from '@/db/grades';
import { readProfile, updateProfile } from '@/db/profile';
import { readSyncRequest } from '@/db/sync-state';
import { HOUR_MS, MINUTE_MS, YEAR_MS } from '@/test/support/durations';
import { addCard } from '@/test/support/test-database';
import { createDevice } from '@/test/support/test-device';
import { noRateLimits, startTestServer } from '@/test/support/test-server';

const ONE_CARD_TODAY = [{ date: '2027-06-10', cardsReviewed: 1 }];

let server, account, a, b, travel, exam, card;

beforeAll(async () => {
  server = await startTestServer({ infrastructure: { rateLimiter: noRateLimits } });
});
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set('2027-06-10T08:00');
  account = await server.signUp();
  a = await createDevice(server, account);
  b = await createDevice(server, await server.signIn(account.user));
  travel = (await createDeck(a.db, 'Travel')).id;
  exam = (await createDeck(a.db, 'Exam')).id;
  card = await addCard(a.db, travel, 'banco', 'bank');
  await a.sync();
  await b.sync();
  server.clock.advance(HOUR_MS);
});

/** Syncs until both have everything, and returns what they then agree on. */
async function settle(first, second) {
  for (const device of [first, second, first]) {
    server.clock.advance(MINUTE_MS);
    await device.sync();
  }
  const contents = await first.contents();
  expect(await second.contents()).toEqual(contents);
  return contents;
}

async function xpOnServer() {
  const { rows } = await server.db.query('SELECT amount FROM xp_events WHERE user_id = $1', [
    account.user.id,
  ]);
  return rows.reduce((total, { amount }) => total + amount, 0);
}

describe.each(['A', 'B'])('when %s syncs first', (first) => {
  const settled = () => (first === 'A' ? settle(a, b) : settle(b, a));

  test('a grade and an edit both hold', async () => {
    await gradeCard(a.db, card, 'again');
    await editCard(b.db, card.id, { back: 'bench' });
    expect((await settled()).cards).toMatchObject([{ back: 'bench', intervalDays: 1 }]);
  });

  test('the later arrival wins a tie', async () => {
    await editCard(a.db, card.id, { back: 'from A' });
    await editCard(b.db, card.id, { back: 'from B' });
    expect((await settled()).cards).toMatchObject([{ back: first === 'A' ? 'from B' : 'from A' }]);
  });

  test('an edit and a move both hold', async () => {
    await editCard(a.db, card.id, { back: 'bench' });
    server.clock.advance(MINUTE_MS);
    await moveCard(b.db, card.id, exam);
    expect((await settled()).cards).toMatchObject([{ back: 'bench', deckId: exam }]);
  });

  test('a name and a star both hold, and the later name wins', async () => {
    await renameDeck(b.db, travel, 'Earlier');
    server.clock.advance(MINUTE_MS);
    await renameDeck(a.db, travel, 'Later');
    await starDeck(b.db, travel, true);
    const { decks } = await settled();
    expect(decks).toContainEqual(expect.objectContaining({ name: 'Later', isFavorite: 1 }));
  });

  test('profile settings merge field by field', async () => {
    await updateProfile(a.db, { level: 'B1', dailyGoalXp: 10 });
    server.clock.advance(MINUTE_MS);
    await updateProfile(b.db, { dailyGoalXp: 50 });
    await settled();
    expect(await readProfile(a.db)).toMatchObject({ level: 'B1', dailyGoalXp: 50 });
  });

  test('two grades keep both logs, the later sets the schedule, and the card counts once', async () => {
    await gradeCard(a.db, card, 'again');
    server.clock.advance(MINUTE_MS);
    await gradeCard(b.db, card, 'easy');

    const { cards, reviewLogs, reviewDays } = await settled();
    expect(reviewLogs).toHaveLength(2);
    expect(cards).toMatchObject([{ easeFactor: 2.65, lapses: 0 }]);
    expect(reviewDays).toEqual(ONE_CARD_TODAY);
    expect(await xpOnServer()).toBe(1);
  });

  test("an undone grade leaves the other device's log and schedule", async () => {
    const kept = await gradeCard(b.db, card, 'again');
    server.clock.advance(MINUTE_MS);
    await undoGrade(a.db, await gradeCard(a.db, card, 'easy'));
    expect(await settled()).toMatchObject({ reviewLogs: [kept.log], cards: [{ lapses: 1 }] });
  });

  test('a clock that was a year fast at the last sync wins nothing', async () => {
    a.clock.errorMs = YEAR_MS;
    await a.sync();
    await editCard(a.db, card.id, { back: 'from A' });
    server.clock.advance(MINUTE_MS);
    await editCard(b.db, card.id, { back: 'from B' });
    expect((await settled()).cards).toMatchObject([{ back: 'from B' }]);
  });

  test('a card moved out of a deleted deck is kept, with its schedule and logs', async () => {
    const { log } = await gradeCard(a.db, card, 'good');
    await settle(a, b);
    await moveCard(a.db, card.id, exam);
    server.clock.advance(MINUTE_MS);
    await deleteDeck(b.db, travel);

    expect(await settled()).toMatchObject({
      cards: [{ front: 'banco', deckId: exam, intervalDays: 1 }],
      reviewLogs: [log],
    });
    expect(await listDecks(b.db)).toMatchObject([{ name: 'Exam' }]);
  });

  test('no edit, move or name brings back what was deleted', async () => {
    await deleteCard(b.db, card.id);
    await deleteDeck(b.db, travel);
    server.clock.advance(MINUTE_MS);
    await editCard(a.db, card.id, { back: 'bench' });
    await moveCard(a.db, card.id, exam);
    await renameDeck(a.db, travel, 'Trips');

    expect((await settled()).cards).toEqual([]);
    expect(await listDecks(a.db)).toMatchObject([{ name: 'Exam' }]);
  });

  test('a card saved to a deleted deck is recovered, and the deck can be named again', async () => {
    await deleteDeck(b.db, travel);
    await deleteDeck(b.db, exam);
    await addCard(a.db, travel, 'tren');
    await settled();
    expect(await listDecks(b.db)).toMatchObject([{ name: null, cardCount: 1 }]);

    await renameDeck(b.db, travel, 'Trains');
    await settled();
    expect(await listDecks(a.db)).toMatchObject([{ name: 'Trains', cardCount: 1 }]);
  });

  test('one word saved on both devices gives two cards', async () => {
    await addCard(a.db, exam, 'tren');
    await addCard(b.db, exam, 'tren');
    expect((await settled()).cards).toHaveLength(3);
  });
});

test('a grade made before the other device last synced still reaches it', async () => {
  const { log } = await gradeCard(a.db, card, 'good');
  for (const device of [b, a, b]) {
    server.clock.advance(HOUR_MS);
    await device.sync();
  }
  expect(await b.contents()).toMatchObject({ reviewLogs: [log], cards: [{ intervalDays: 1 }] });
});

test('an edit from a clock that jumped ahead does not win again when it is retried', async () => {
  a.clock.errorMs = YEAR_MS;
  await editCard(a.db, card.id, { back: 'from A' });
  await a.send(await readSyncRequest(a.db));
  server.clock.advance(MINUTE_MS);
  await editCard(b.db, card.id, { back: 'from B' });
  expect((await settle(b, a)).cards).toMatchObject([{ back: 'from B' }]);
});

test('a grade that follows one from a year-fast clock sets the schedule', async () => {
  a.clock.errorMs = YEAR_MS;
  await gradeCard(a.db, card, 'easy');
  await a.sync();
  await b.sync();
  await gradeCard(b.db, await findCard(b.db, card.id), 'again');
  expect((await settle(b, a)).cards).toMatchObject([{ lapses: 1, dueDate: '2027-06-11' }]);
});

test('an edit beats the version that it replaced, though every clock has gone back', async () => {
  await editCard(a.db, card.id, { back: 'from A' });
  await settle(a, b);
  server.clock.advance(-HOUR_MS);
  await editCard(b.db, card.id, { back: 'from B' });
  expect((await settle(b, a)).cards).toMatchObject([{ back: 'from B' }]);
});

test('undoing a synced grade withdraws its log and XP everywhere', async () => {
  const grading = await gradeCard(a.db, card, 'good');
  await settle(a, b);
  await undoGrade(a.db, grading);

  expect(await settle(a, b)).toMatchObject({
    cards: [{ intervalDays: 0, dueAt: card.dueAt }],
    reviewLogs: [],
    reviewDays: [],
  });
  expect(await xpOnServer()).toBe(0);
});

test('the XP of a grade stays when its deck is deleted', async () => {
  await gradeCard(a.db, card, 'good');
  await deleteDeck(a.db, travel);
  expect(await settle(a, b)).toMatchObject({ cards: [], reviewDays: ONE_CARD_TODAY });
  expect(await xpOnServer()).toBe(1);
});
