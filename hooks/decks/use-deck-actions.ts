import type { Deck } from '@wordwren/core';

import { createDeck, deleteDeck, renameDeck, starDeck } from '@/db/decks';
import { useDatabase } from '@/hooks/library/use-database';
import { useAction } from '@/hooks/use-action';

export function useCreateDeck(onSuccess: (deck: Deck) => void): (name: string) => void {
  const db = useDatabase();
  return useAction((name: string) => createDeck(db, name), { onSuccess }).run;
}

export function useRenameDeck(deck: Deck, onSuccess: () => void): (name: string) => void {
  const db = useDatabase();
  return useAction((name: string) => renameDeck(db, deck.id, name), { onSuccess }).run;
}

export function useToggleFavorite(deck: Deck): () => void {
  const db = useDatabase();
  return useAction(() => starDeck(db, deck.id, !deck.isFavorite)).run;
}

export function useDeleteDeck(deck: Deck, onSuccess: () => void): () => void {
  const db = useDatabase();
  return useAction(() => deleteDeck(db, deck.id), { onSuccess }).run;
}
