import {
  backWithMeaning,
  cardTextSchema,
  newReviewState,
  type Card,
  type CardText,
} from '@wordwren/core';

import { putCards, selectCard, toCard, updateCard } from './card-rows';
import type { Database, Turn } from './database';
import { findDuplicate, findHint, type Duplicate, type SaveHint } from './duplicates';
import { nextStamp, queueChanges } from './outbox';
import { deleteRows } from './statements';

export type SaveResult =
  { outcome: 'saved'; card: Card; hint: SaveHint | null } | ({ outcome: 'duplicate' } & Duplicate);

/** `anyway` lets a similar card through, but never the same one. */
export type SaveOptions = { anyway?: boolean };

async function getCard(turn: Turn, cardId: string): Promise<Card> {
  const card = await selectCard(turn, cardId);
  if (!card) throw new Error('The card has been deleted');
  return card;
}

async function insertCard(turn: Turn, deckId: string, text: CardText): Promise<Card> {
  const stamp = await nextStamp(turn);
  const createdAt = turn.now.toISOString();
  const cardId = turn.newId();
  const card = {
    id: cardId,
    deckId,
    ...text,
    ...newReviewState(createdAt, turn.today),
    createdAt,
    updatedAt: createdAt,
    textStamp: stamp,
    deckStamp: stamp,
  };
  await putCards(turn, [card]);
  await queueChanges(turn, [
    { kind: 'card.create', cardId, deckId, text, createdAt, createdDate: turn.today, stamp },
  ]);
  return toCard(card);
}

async function replaceText(turn: Turn, card: Card, text: CardText): Promise<Card> {
  const stamp = await nextStamp(turn, card.textStamp);
  await queueChanges(turn, [{ kind: 'card.edit', cardId: card.id, text, stamp }]);
  return updateCard(turn, card, { ...text, textStamp: stamp });
}

export function saveCard(
  db: Database,
  deckId: string,
  typedText: CardText,
  { anyway = false }: SaveOptions = {},
): Promise<SaveResult> {
  return db.write(async (turn) => {
    const text = cardTextSchema.parse(typedText);
    const duplicate = await findDuplicate(turn, { ...text, deckId }, anyway);
    if (duplicate) return { outcome: 'duplicate', ...duplicate };

    const hint = await findHint(turn, text);
    await turn.query('UPDATE device SET lastDeckId = ?', [deckId]);
    return { outcome: 'saved', card: await insertCard(turn, deckId, text), hint };
  });
}

export function editCard(
  db: Database,
  cardId: string,
  edits: Partial<CardText>,
  { anyway = false }: SaveOptions = {},
): Promise<SaveResult> {
  return db.write(async (turn) => {
    const card = await getCard(turn, cardId);
    const text = cardTextSchema.parse({ ...card, ...edits });

    // A twin that was saved anyway, or that came by sync, must not block fixing the back.
    const keepsFront =
      text.front === card.front && text.frontLang === card.frontLang && text.lang === card.lang;
    const duplicate = keepsFront ? null : await findDuplicate(turn, { ...card, ...text }, anyway);
    if (duplicate) return { outcome: 'duplicate', ...duplicate };

    return { outcome: 'saved', card: await replaceText(turn, card, text), hint: null };
  });
}

export function addMeaning(db: Database, cardId: string, meaning: string): Promise<Card> {
  return db.write(async (turn) => {
    const card = await getCard(turn, cardId);
    const text = cardTextSchema.parse({ ...card, back: backWithMeaning(card, meaning) });
    return replaceText(turn, card, text);
  });
}

export function moveCard(
  db: Database,
  cardId: string,
  deckId: string,
  { anyway = false }: SaveOptions = {},
): Promise<SaveResult> {
  return db.write(async (turn) => {
    const card = await getCard(turn, cardId);
    if (card.deckId === deckId) return { outcome: 'saved', card, hint: null };

    const duplicate = await findDuplicate(turn, { ...card, deckId }, anyway);
    if (duplicate) return { outcome: 'duplicate', ...duplicate };

    const stamp = await nextStamp(turn, card.deckStamp);
    const text = cardTextSchema.parse(card);
    await queueChanges(turn, [
      { kind: 'card.move', cardId, deckId, text, textStamp: card.textStamp, stamp },
    ]);
    const moved = await updateCard(turn, card, { deckId, deckStamp: stamp });
    return { outcome: 'saved', card: moved, hint: null };
  });
}

/** Also undoes a save. The card's logs stay, and so does the XP that they earned. */
export function deleteCard(db: Database, cardId: string): Promise<void> {
  return db.write(async (turn) => {
    await deleteRows(turn, 'cards', [cardId]);
    await queueChanges(turn, [{ kind: 'card.delete', cardId }]);
  });
}
