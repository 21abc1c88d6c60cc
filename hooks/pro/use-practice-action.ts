import { entitlementContract, practiceStatusContract } from '@wordwren/core';

import { useAppNavigation } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';
import { routeKey } from '@/hooks/use-api-query';
import { useServices } from '@/hooks/use-services';
import { failedWith } from '@/services/api/api';

/** A `useAction` that the server may stop at a gate, which updates the app's own and opens the Paywall. */
export const usePracticeAction: typeof useAction = (work, options) => {
  const { queryClient } = useServices();
  const navigation = useAppNavigation();

  return useAction(work, {
    ...options,
    onFailure(error, input) {
      if (options?.onFailure?.(error, input)) return true;
      if (!failedWith(error, 'pro_required', 'quota_exceeded')) return false;
      for (const contract of [entitlementContract, practiceStatusContract]) {
        void queryClient.invalidateQueries({ queryKey: routeKey(contract) });
      }
      navigation.navigate('Paywall');
      return true;
    },
  });
};
