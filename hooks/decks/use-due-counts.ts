import type { UseQueryResult } from '@tanstack/react-query';
import type { DueCounts } from '@wordwren/core';

import { countDue } from '@/db/review-queue';
import { useLibraryQuery } from '@/hooks/library/use-library-query';

/** What a review of every deck would serve. */
export function useDueCounts(): UseQueryResult<DueCounts> {
  return useLibraryQuery(['due-counts'], (db) => countDue(db, null));
}
