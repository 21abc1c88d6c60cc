import { beforeEach, expect, test } from 'vitest';

import { addCard, cardText, EVERYTHING, openTestDatabase } from '@/test/support/test-database';

import { findCard, listCards, pickRandomCards } from './card-list';
import { addMeaning, deleteCard, editCard, moveCard, saveCard } from './cards';
import { findOneTapDeck, listDecks } from './deck-list';
import { createDeck, deleteDeck, renameDeck, starDeck } from './decks';
import { findSavedCard } from './duplicates';
import { gradeCard } from './grades';

let db, travel, exam;

beforeEach(async () => {
  db = await openTestDatabase();
  travel = (await createDeck(db, 'Travel')).id;
  exam = (await createDeck(db, 'Exam')).id;
});

async function fronts(page = {}) {
  return (await listCards(db, travel, { ...EVERYTHING, ...page })).map((card) => card.front);
}

async function addCardAtInterval8(front, back) {
  let card = await addCard(db, travel, front, back);
  while (card.intervalDays < 8) card = (await gradeCard(db, card, 'good')).after;
  return card;
}

test('a deck lists its counts and languages, and whether it was used last', async () => {
  await addCard(db, travel, 'hola');
  await saveCard(db, travel, cardText('Hund', 'dog', { frontLang: 'de', lang: 'de' }));
  await renameDeck(db, exam, "  B1'; DROP TABLE decks; -- ");
  await starDeck(db, exam, true);

  expect(await listDecks(db)).toMatchObject([
    { name: 'Travel', cardCount: 2, dueCount: 2, languages: ['de', 'es'], isLastUsed: true },
    { name: "B1'; DROP TABLE decks; --", cardCount: 0, isFavorite: true, isLastUsed: false },
  ]);
});

test('one tap goes to the last deck used, else the newest, but not among other languages', async () => {
  expect(await findOneTapDeck(db, 'de')).toMatchObject({ name: 'Exam' });

  await addCard(db, travel, 'hola');
  expect(await findOneTapDeck(db, 'es')).toMatchObject({ name: 'Travel' });
  expect(await findOneTapDeck(db, 'de')).toBeNull();

  await deleteDeck(db, travel);
  expect(await findOneTapDeck(db, 'es')).toMatchObject({ name: 'Exam' });
});

test('deleting a deck deletes its cards', async () => {
  const card = await addCard(db, travel, 'hola');
  await deleteDeck(db, travel);
  expect(await listDecks(db)).toMatchObject([{ name: 'Exam' }]);
  expect(await findCard(db, card.id)).toBeNull();
});

test('blank and overlong text is refused', async () => {
  await expect(createDeck(db, 'x'.repeat(51))).rejects.toThrow('at most 50');
  await expect(addCard(db, travel, ' ')).rejects.toThrow('must not be empty');
});

test('Save tapped twice makes one card', async () => {
  const results = await Promise.all([1, 2].map(() => saveCard(db, travel, cardText('sol', 'sun'))));
  expect(results).toMatchObject([
    { outcome: 'saved', card: { status: 'new' }, hint: null },
    { outcome: 'duplicate', verdict: 'same', canAddMeaning: false },
  ]);
  expect(await fronts()).toEqual(['sol']);
});

test('a save that was undone can be made again', async () => {
  await deleteCard(db, (await addCard(db, travel, 'sol')).id);
  await addCard(db, travel, 'sol');
  expect(await fronts()).toEqual(['sol']);
});

test('adding a meaning keeps the schedule', async () => {
  const { id } = await addCardAtInterval8('banco', 'bank');
  expect(await saveCard(db, travel, cardText('banco', 'bench'), { anyway: true })).toMatchObject({
    verdict: 'same',
    existing: { id },
    canAddMeaning: true,
  });
  await addMeaning(db, id, 'bench');
  expect(await findCard(db, id)).toMatchObject({ back: 'bank; bench', intervalDays: 8 });
});

test('a similar card can be saved anyway, and then still be edited', async () => {
  const german = { frontLang: 'de', lang: 'de' } as const;
  await saveCard(db, travel, cardText('Essen', 'food', german));
  const verb = cardText('essen', 'to eat', german);

  expect(await saveCard(db, travel, verb)).toMatchObject({ verdict: 'similar' });
  const { card } = await saveCard(db, travel, verb, { anyway: true });
  expect(await editCard(db, card.id, { back: 'eat' })).toMatchObject({ outcome: 'saved' });
  expect(await fronts()).toEqual(['essen', 'Essen']);
});

test('the same front for another studied language is no duplicate', async () => {
  await saveCard(db, travel, cardText('dog', 'perro', { frontLang: 'en', backLang: 'es' }));
  const french = cardText('dog', 'chien', { frontLang: 'en', backLang: 'fr', lang: 'fr' });
  expect(await saveCard(db, travel, french)).toMatchObject({ outcome: 'saved', hint: null });
});

test('the same word in another deck, or the reversed pair, saves with a hint', async () => {
  await addCard(db, travel, 'perro', 'dog');
  const reversed = cardText('Dog', 'perro', { frontLang: 'en', backLang: 'es' });
  expect(await saveCard(db, travel, reversed)).toMatchObject({ hint: { kind: 'reversed' } });
  expect(await saveCard(db, exam, cardText('perro', 'dog'))).toMatchObject({
    hint: { kind: 'otherDeck', deckName: 'Travel' },
  });
});

test('a result knows where it is saved', async () => {
  await addCardAtInterval8('banco', 'bank');
  expect(await findSavedCard(db, cardText(' Banco', 'bank'))).toMatchObject({
    deckName: 'Travel',
    card: { intervalDays: 8 },
    hasMeaning: true,
  });
  expect(await findSavedCard(db, cardText('banco', 'bench'))).toMatchObject({ hasMeaning: false });
  expect(await findSavedCard(db, cardText('orilla', 'bank'))).toBeNull();
});

test('editing and moving keep the schedule', async () => {
  const { id } = await addCardAtInterval8('pero', 'dog');
  await editCard(db, id, { front: 'perro' });
  await moveCard(db, id, exam);
  expect(await findCard(db, id)).toMatchObject({ front: 'perro', deckId: exam, intervalDays: 8 });
});

test('the duplicate check guards an edit and a move', async () => {
  await addCard(db, travel, 'perro');
  await addCard(db, exam, 'gato');
  const card = await addCard(db, travel, 'gato');

  expect(await editCard(db, card.id, { front: 'perro' })).toMatchObject({ verdict: 'same' });
  expect(await moveCard(db, card.id, exam)).toMatchObject({ verdict: 'same' });
  expect(await findCard(db, card.id)).toEqual(card);
  expect(await editCard(db, card.id, { front: 'Gato' })).toMatchObject({ outcome: 'saved' });
});

test('cards come in pages, and search ignores case and accents', async () => {
  await addCard(db, travel, 'Árbol', 'tree');
  await addCard(db, travel, 'ЁЛКА', '100% fir');
  await addCard(db, travel, 'Straße', 'road');

  expect(await fronts({ offset: 1, limit: 1 })).toEqual(['ЁЛКА']);
  expect(await fronts({ search: ' ARB ' })).toEqual(['Árbol']);
  expect(await fronts({ search: 'елка' })).toEqual(['ЁЛКА']);
  expect(await fronts({ search: 'strasse' })).toEqual(['Straße']);
  expect(await fronts({ search: '%' })).toEqual(['ЁЛКА']);
});

test('random cards are of the asked language', async () => {
  for (const front of ['uno', 'dos', 'tres']) await addCard(db, travel, front);
  expect(await pickRandomCards(db, 'es', 2)).toHaveLength(2);
  expect(await pickRandomCards(db, 'de', 2)).toEqual([]);
});
