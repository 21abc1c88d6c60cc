import { capStamp, type Batch } from '../batch';
import type { ChangeOf } from '../records';

export function createDeck(batch: Batch, change: ChangeOf<'deck.create'>): void {
  if (batch.decks.find(change.deckId)) return;
  const stamp = capStamp(batch, change.stamp);
  batch.decks.put({
    id: change.deckId,
    name: change.name,
    isFavorite: false,
    createdAt: change.createdAt,
    updatedAt: batch.updatedAt,
    nameStamp: stamp,
    favoriteStamp: stamp,
  });
}

export function renameDeck(batch: Batch, change: ChangeOf<'deck.rename'>): void {
  const deck = batch.decks.get(change.deckId);
  const nameStamp = capStamp(batch, change.stamp);
  const staysDeleted = deck.name === null && !change.wasRecovered;
  if (staysDeleted || nameStamp < deck.nameStamp) return;
  batch.decks.put({ ...deck, name: change.name, nameStamp, updatedAt: batch.updatedAt });
}

export function starDeck(batch: Batch, { deckId, isFavorite, stamp }: ChangeOf<'deck.star'>): void {
  const deck = batch.decks.get(deckId);
  const favoriteStamp = capStamp(batch, stamp);
  if (favoriteStamp < deck.favoriteStamp) return;
  batch.decks.put({ ...deck, isFavorite, favoriteStamp, updatedAt: batch.updatedAt });
}

export function deleteDeck(batch: Batch, { deckId }: ChangeOf<'deck.delete'>): void {
  batch.decks.put({ ...batch.decks.get(deckId), name: null, updatedAt: batch.updatedAt });
}
