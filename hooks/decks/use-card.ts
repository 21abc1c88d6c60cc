import type { UseQueryResult } from '@tanstack/react-query';
import type { Card } from '@wordwren/core';

import { findCard } from '@/db/card-list';
import { useLibraryQuery } from '@/hooks/library/use-library-query';

export function useCard(cardId: string): UseQueryResult<Card | null> {
  return useLibraryQuery(['card', cardId], (db) => findCard(db, cardId));
}
