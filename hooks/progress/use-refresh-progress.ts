import { progressContract } from '@wordwren/core';

import { routeKey } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';

/** Gives the function to call after the server has paid XP for practice. */
export function useRefreshProgress(): () => void {
  const { queryClient } = useServices();
  return () => void queryClient.invalidateQueries({ queryKey: routeKey(progressContract) });
}
