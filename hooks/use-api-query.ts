import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Contract, ReplyOf, RequestOf } from '@wordwren/core';

import { KEPT_OFFLINE } from '@/services/query-client';
import { useSessionStore } from '@/stores/session-store';

import { useServices } from './use-services';

type Options = {
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the last reply on the device, to show when there is no connection. */
  keepOffline?: boolean;
};

/** Matches every query of the route, to invalidate or update them. */
export function routeKey({ method, path }: Contract): QueryKey {
  return ['api', method, path];
}

/** Reads from the server. A route that needs a token waits for one, and is cached per account. */
export function useApiQuery<C extends Contract>(
  contract: C,
  input: RequestOf<C>,
  { enabled = true, staleTime, keepOffline }: Options = {},
): UseQueryResult<ReplyOf<C>> {
  const { api } = useServices();
  const { user, token } = useSessionStore();
  const isPublic = contract.access === 'public';

  return useQuery({
    queryKey: [...routeKey(contract), input, isPublic ? null : user?.id],
    queryFn: ({ signal }) => api.call(contract, input, { signal }),
    enabled: enabled && (isPublic || token !== null),
    staleTime,
    ...(keepOffline && KEPT_OFFLINE),
  });
}
