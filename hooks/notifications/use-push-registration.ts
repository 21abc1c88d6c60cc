import { useQuery } from '@tanstack/react-query';
import { registerDeviceContract } from '@wordwren/core';

import { routeKey } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { KEPT_OFFLINE } from '@/services/query-client';
import { useSessionStore } from '@/stores/session-store';

/**
 * Gives the server this device's push token, again on each return to the app because tokens change.
 * Says whether the server pushes to the device, which offline is its last answer.
 */
export function usePushRegistration(isAllowed: boolean): boolean {
  const { api, notifications } = useServices();
  const userId = useSessionStore((session) => session.user?.id);
  const isSignedIn = useSessionStore((session) => session.token !== null);

  const { data } = useQuery({
    queryKey: [...routeKey(registerDeviceContract), userId],
    queryFn: async ({ signal }) =>
      api.call(registerDeviceContract, await notifications.getPushAddress(), { signal }),
    enabled: isAllowed && isSignedIn,
    ...KEPT_OFFLINE,
  });
  return isSignedIn && data?.willPush === true;
}
