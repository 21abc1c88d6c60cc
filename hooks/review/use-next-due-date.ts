import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDate } from '@wordwren/core';

import { findNextDueDate } from '@/db/review-queue';
import { useLibraryQuery } from '@/hooks/library/use-library-query';

export function useNextDueDate(deckId: string | null): UseQueryResult<LocalDate | null> {
  return useLibraryQuery(['next-due-date', deckId], (db) => findNextDueDate(db, deckId));
}
