import type { UseQueryResult } from '@tanstack/react-query';
import { practiceStatusContract, type ReplyOf } from '@wordwren/core';
import { useEffect } from 'react';

import { routeKey, useApiQuery } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';

/** Asked again when the date changes, since the free messages come back at midnight. */
export function usePracticeStatus(): UseQueryResult<ReplyOf<typeof practiceStatusContract>> {
  const { queryClient } = useServices();
  const today = useToday();

  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: routeKey(practiceStatusContract) },
      { cancelRefetch: false },
    );
  }, [queryClient, today]);

  return useApiQuery(practiceStatusContract, {});
}
