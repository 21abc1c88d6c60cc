import { deckNameSchema, type Change, type Deck } from '@wordwren/core';

import type { Database, Turn } from './database';
import { nextStamp, queueChanges } from './outbox';
import { putRows, queryOne } from './statements';

export type DeckRow = Omit<Deck, 'isFavorite'> & { isFavorite: number };

export function toDeck(row: DeckRow): Deck {
  return { ...row, isFavorite: row.isFavorite === 1 };
}

export function putDecks(turn: Turn, decks: Deck[]): Promise<void> {
  const rows = decks.map((deck) => ({ ...deck, isFavorite: Number(deck.isFavorite) }));
  return putRows(turn, 'decks', rows);
}

async function getDeck(turn: Turn, deckId: string): Promise<Deck> {
  return toDeck(await queryOne<DeckRow>(turn, 'SELECT * FROM decks WHERE id = ?', [deckId]));
}

function updateDeck(turn: Turn, deck: Deck, fields: Partial<Deck>): Promise<void> {
  return putDecks(turn, [{ ...deck, ...fields, updatedAt: turn.now.toISOString() }]);
}

export function createDeck(db: Database, typedName: string): Promise<Deck> {
  return db.write(async (turn) => {
    const name = deckNameSchema.parse(typedName);
    const stamp = await nextStamp(turn);
    const createdAt = turn.now.toISOString();
    const deck = {
      id: turn.newId(),
      name,
      isFavorite: false,
      createdAt,
      updatedAt: createdAt,
      nameStamp: stamp,
      favoriteStamp: stamp,
    };
    await putDecks(turn, [deck]);
    await queueChanges(turn, [{ kind: 'deck.create', deckId: deck.id, name, createdAt, stamp }]);
    return deck;
  });
}

/** Naming a recovered deck makes it an ordinary one again. */
export function renameDeck(db: Database, deckId: string, typedName: string): Promise<void> {
  return db.write(async (turn) => {
    const name = deckNameSchema.parse(typedName);
    const deck = await getDeck(turn, deckId);
    const stamp = await nextStamp(turn, deck.nameStamp);
    const wasRecovered = deck.name === null;
    await updateDeck(turn, deck, { name, nameStamp: stamp });
    await queueChanges(turn, [{ kind: 'deck.rename', deckId, name, wasRecovered, stamp }]);
  });
}

export function starDeck(db: Database, deckId: string, isFavorite: boolean): Promise<void> {
  return db.write(async (turn) => {
    const deck = await getDeck(turn, deckId);
    const stamp = await nextStamp(turn, deck.favoriteStamp);
    await updateDeck(turn, deck, { isFavorite, favoriteStamp: stamp });
    await queueChanges(turn, [{ kind: 'deck.star', deckId, isFavorite, stamp }]);
  });
}

/** Deletes the cards that this device sees in the deck. Its row stays, for any that others saved. */
export function deleteDeck(db: Database, deckId: string): Promise<void> {
  return db.write(async (turn) => {
    const cards = await turn.query<{ id: string }>(
      'DELETE FROM cards WHERE deckId = ? RETURNING id',
      [deckId],
    );
    await updateDeck(turn, await getDeck(turn, deckId), { name: null });
    await queueChanges(turn, [
      ...cards.map(({ id }): Change => ({ kind: 'card.deleteWithDeck', cardId: id, deckId })),
      { kind: 'deck.delete', deckId },
    ]);
  });
}
