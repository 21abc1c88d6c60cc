import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { entitlementContract, type Entitlement } from '@wordwren/core';

import { routeKey } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { fetchEntitlement } from '@/services/pro/entitlement';
import { KEPT_OFFLINE } from '@/services/query-client';
import { useSessionStore } from '@/stores/session-store';

const FRESH_MS = 60_000;
const CHECK_EVERY_MS = 10 * 60_000;

export function useEntitlementKey(): QueryKey {
  return [...routeKey(entitlementContract), useSessionStore(({ user }) => user?.id)];
}

/** It is kept on the device, for the gates to fall back to. A guest has none. */
export function useEntitlement(): UseQueryResult<Entitlement> {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: useEntitlementKey(),
    queryFn: () => fetchEntitlement(api, billing),
    enabled: useSessionStore(({ token }) => token !== null),
    staleTime: FRESH_MS,
    refetchInterval: CHECK_EVERY_MS,
    ...KEPT_OFFLINE,
  });
}
