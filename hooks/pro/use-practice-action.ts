import { entitlementContract, practiceStatusContract } from '@wordwren/core';

import { useAppNavigation } from '@/hooks/routes';
import { useAction } from '@/hooks/use-action';
import { useRefresh } from '@/hooks/use-refresh';
import { failedWith } from '@/services/api/api';

/** A `useAction` that the server may stop at a gate, which updates the app's own and opens the Paywall. */
export const usePracticeAction: typeof useAction = (work, options) => {
  const refresh = useRefresh();
  const navigation = useAppNavigation();

  return useAction(work, {
    ...options,
    onFailure(error, input) {
      if (options?.onFailure?.(error, input)) return true;
      if (!failedWith(error, 'pro_required', 'quota_exceeded')) return false;
      refresh(entitlementContract, practiceStatusContract);
      navigation.navigate('Paywall');
      return true;
    },
  });
};
