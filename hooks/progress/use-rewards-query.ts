import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Contract, ReplyOf, RequestOf } from '@wordwren/core';
import { useEffect } from 'react';

import { routeKey, useApiQuery } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';

/**
 * Reads what the server works out from the user's XP: whenever the screen comes into view, and when
 * reviews reach the server while it is there. The last reply is kept to show offline.
 */
export function useRewardsQuery<C extends Contract>(
  contract: C,
  input: RequestOf<C>,
): UseQueryResult<ReplyOf<C>> {
  const { sync, queryClient } = useServices();

  useEffect(() => {
    const queryKey = routeKey(contract);
    return sync.on('stored', () => {
      // A first request that is still under way would otherwise pass for the fresh one.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    });
  }, [sync, queryClient, contract]);

  return useApiQuery(contract, input, { enabled: useIsFocused(), keepOffline: true });
}
