import { newReviewState, type CardText } from '@wordwren/core';

import { capStamp, type Batch } from '../batch';
import type { CardRecord, ChangeOf } from '../records';

const NO_TEXT: Record<keyof CardText, null> = {
  front: null,
  back: null,
  frontLang: null,
  backLang: null,
  lang: null,
  reading: null,
  gender: null,
  exampleSource: null,
  exampleTarget: null,
};
const NOT_DELETED = { isDeleted: false, wentWithDeck: false };

function update(batch: Batch, card: CardRecord, fields: Partial<CardRecord>): void {
  batch.cards.put({ ...card, ...fields, updatedAt: batch.updatedAt });
}

export function createCard(batch: Batch, change: ChangeOf<'card.create'>): void {
  const { cardId, createdAt, createdDate } = change;
  if (batch.cards.find(cardId)) return;
  const stamp = capStamp(batch, change.stamp);
  batch.cards.put({
    id: cardId,
    deckId: batch.decks.get(change.deckId).id,
    ...change.text,
    ...newReviewState(createdAt, createdDate),
    ...NOT_DELETED,
    createdAt,
    createdDate,
    updatedAt: batch.updatedAt,
    textStamp: stamp,
    deckStamp: stamp,
  });
}

export function editCard(batch: Batch, change: ChangeOf<'card.edit'>): void {
  const card = batch.cards.get(change.cardId);
  const textStamp = capStamp(batch, change.stamp);
  if (card.isDeleted || textStamp < card.textStamp) return;
  update(batch, card, { ...change.text, textStamp });
}

export function moveCard(batch: Batch, change: ChangeOf<'card.move'>): void {
  const card = batch.cards.get(change.cardId);
  const deckId = batch.decks.get(change.deckId).id;
  const deckStamp = capStamp(batch, change.stamp);
  if (deckStamp < card.deckStamp) return;

  const isRescued = card.wentWithDeck && deckId !== card.deckId;
  const rescue = { ...change.text, textStamp: capStamp(batch, change.textStamp), ...NOT_DELETED };
  update(batch, card, { deckId, deckStamp, ...(isRescued && rescue) });
}

export function deleteCard(batch: Batch, { cardId }: ChangeOf<'card.delete'>): void {
  update(batch, batch.cards.get(cardId), { ...NO_TEXT, isDeleted: true, wentWithDeck: false });
}

export function deleteCardWithDeck(batch: Batch, change: ChangeOf<'card.deleteWithDeck'>): void {
  const card = batch.cards.get(change.cardId);
  if (card.isDeleted || card.deckId !== change.deckId) return;
  update(batch, card, { ...NO_TEXT, isDeleted: true, wentWithDeck: true });
}
