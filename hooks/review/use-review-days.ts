import type { ReviewDay } from '@wordwren/core';

import { listReviewDays } from '@/db/review-logs';
import { useLibraryQuery } from '@/hooks/library/use-library-query';

export function useReviewDays(): ReviewDay[] | undefined {
  return useLibraryQuery(['review-days'], listReviewDays).data;
}
