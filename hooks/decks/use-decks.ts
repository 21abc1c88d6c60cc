import type { UseQueryResult } from '@tanstack/react-query';

import { listDecks, type DeckSummary } from '@/db/deck-list';
import { useLibraryQuery } from '@/hooks/library/use-library-query';

export function useDecks(): UseQueryResult<DeckSummary[]> {
  return useLibraryQuery(['decks'], listDecks);
}

/** Undefined while it is read, and null once it has been deleted. */
export function useDeck(deckId: string): DeckSummary | null | undefined {
  const { data: decks } = useDecks();
  return decks && (decks.find(({ id }) => id === deckId) ?? null);
}
