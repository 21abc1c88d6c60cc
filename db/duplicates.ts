import {
  canAddMeaning,
  duplicateVerdict,
  hasMeaning,
  isReversedPair,
  matchKey,
  type Card,
  type CardText,
  type Deck,
  type Language,
} from '@wordwren/core';

import { selectCards } from './card-rows';
import type { Database, Turn } from './database';
import { queryOne } from './statements';

export type Duplicate = {
  /** Only a similar card can be saved anyway. */
  verdict: 'same' | 'similar';
  existing: Card;
  canAddMeaning: boolean;
};

type PlacedCard = { card: Card; deckName: Deck['name'] };
export type SaveHint = PlacedCard & { kind: 'otherDeck' | 'reversed' };
export type SavedCard = PlacedCard & { hasMeaning: boolean };

function cardsWithFront(turn: Turn, front: string, lang: Language): Promise<Card[]> {
  return selectCards(turn, 'WHERE matchKey = ?', [matchKey(front, lang)]);
}

/** Cards of the same studied language that may be duplicates, those with this meaning first. */
async function findCandidates(turn: Turn, text: CardText): Promise<Card[]> {
  const cards = await cardsWithFront(turn, text.front, text.frontLang);
  return cards
    .filter((card) => card.lang === text.lang)
    .sort((a, b) => Number(hasMeaning(b, text.back)) - Number(hasMeaning(a, text.back)));
}

async function findSameCard(turn: Turn, text: CardText): Promise<Card | undefined> {
  const candidates = await findCandidates(turn, text);
  return candidates.find((card) => duplicateVerdict(card, text) === 'same');
}

async function withDeckName(turn: Turn, card: Card): Promise<PlacedCard> {
  const { name } = await queryOne<Pick<Deck, 'name'>>(turn, 'SELECT name FROM decks WHERE id = ?', [
    card.deckId,
  ]);
  return { card, deckName: name };
}

/** What stands in the way of this card in its deck. A card is no duplicate of itself. */
export async function findDuplicate(
  turn: Turn,
  card: CardText & { deckId: string; id?: string },
  allowSimilar: boolean,
): Promise<Duplicate | null> {
  const candidates = await findCandidates(turn, card);
  const others = candidates.filter(({ id, deckId }) => deckId === card.deckId && id !== card.id);
  const verdicts: Duplicate['verdict'][] = allowSimilar ? ['same'] : ['same', 'similar'];

  for (const verdict of verdicts) {
    const existing = others.find((other) => duplicateVerdict(other, card) === verdict);
    if (existing) return { verdict, existing, canAddMeaning: canAddMeaning(existing, card) };
  }
  return null;
}

/** For a text that passed the duplicate check, so that the same word can only be in another deck. */
export async function findHint(turn: Turn, text: CardText): Promise<SaveHint | null> {
  const same = await findSameCard(turn, text);
  if (same) return { kind: 'otherDeck', ...(await withDeckName(turn, same)) };

  const candidates = await cardsWithFront(turn, text.back, text.backLang);
  const reversed = candidates.find((card) => isReversedPair(card, text));
  return reversed ? { kind: 'reversed', ...(await withDeckName(turn, reversed)) } : null;
}

/** Where this front is already a card, in any deck, and whether that card has this back too. */
export function findSavedCard(db: Database, text: CardText): Promise<SavedCard | null> {
  return db.read(async (turn) => {
    const card = await findSameCard(turn, text);
    if (!card) return null;
    return { ...(await withDeckName(turn, card)), hasMeaning: hasMeaning(card, text.back) };
  });
}
