import type { Contract } from '@wordwren/core';

import { routeKey } from './use-api-query';
import { useServices } from './use-services';

/** Reads routes again, after a call that has changed their answers. */
export function useRefresh(): (...contracts: Contract[]) => void {
  const { queryClient } = useServices();
  return (...contracts) => {
    for (const contract of contracts)
      void queryClient.invalidateQueries({ queryKey: routeKey(contract) });
  };
}
