import type { Language } from '@wordwren/core';

import type { DeckSummary } from '@/db/deck-list';

/** The last deck used or, on a device that has yet to save, the newest. */
export function defaultDeck(decks: DeckSummary[]): DeckSummary | undefined {
  return decks.find((deck) => deck.isLastUsed) ?? decks.at(-1);
}

/** One tap never puts a card among only another language's. */
export function oneTapDeck(decks: DeckSummary[], lang: Language): DeckSummary | undefined {
  const deck = defaultDeck(decks);
  return deck?.cardCount === 0 || deck?.languages.includes(lang) ? deck : undefined;
}
