import type { Card } from '@wordwren/core';

import { listCards } from '@/db/card-list';
import { useLibraryPages, type LibraryPages } from '@/hooks/library/use-library-query';

export function useDeckCards(deckId: string, search: string): LibraryPages<Card> {
  return useLibraryPages(['cards', deckId, search], (db, page) =>
    listCards(db, deckId, { ...page, search }),
  );
}
