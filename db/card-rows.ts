import { cardStatus, matchKey, storedCardSchema, type Card, type StoredCard } from '@wordwren/core';

import type { SqlValue } from './connection';
import type { Turn } from './database';
import { toSearchText } from './search';
import { putRows } from './statements';

const CARD_COLUMNS = Object.keys(storedCardSchema.shape).join();

export function toCard(stored: StoredCard): Card {
  return { ...stored, status: cardStatus(stored) };
}

/** `clauses` is what follows `FROM cards`. */
export async function selectCards(
  turn: Turn,
  clauses: string,
  values: SqlValue[],
): Promise<Card[]> {
  const rows = await turn.query<StoredCard>(`SELECT ${CARD_COLUMNS} FROM cards ${clauses}`, values);
  return rows.map(toCard);
}

export async function selectCard(turn: Turn, cardId: string): Promise<Card | null> {
  const [card] = await selectCards(turn, 'WHERE id = ?', [cardId]);
  return card ?? null;
}

export function putCards(turn: Turn, cards: StoredCard[]): Promise<void> {
  const rows = cards.map((card) => ({
    ...card,
    matchKey: matchKey(card.front, card.frontLang),
    searchText: toSearchText(card.front, card.back, card.reading ?? ''),
  }));
  return putRows(turn, 'cards', rows);
}

export async function updateCard(
  turn: Turn,
  { status: _derived, ...stored }: Card,
  fields: Partial<StoredCard>,
): Promise<Card> {
  const updated = { ...stored, ...fields, updatedAt: turn.now.toISOString() };
  await putCards(turn, [updated]);
  return toCard(updated);
}
