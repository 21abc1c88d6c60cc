import { receiptContract } from '@wordwren/core';

import { useAction, type Action } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useText } from '@/hooks/use-text';
import { ApiFailure } from '@/services/api/api';
import { haptics } from '@/services/haptics';
import type { StoreEntitlement } from '@/services/pro/billing';
import { showToast } from '@/services/toast';

import { useEntitlementKey } from './use-entitlement';

type Subscription = {
  hasBilling: boolean;
  purchase: Pick<Action<string, unknown>, 'run' | 'isRunning'>;
  restore: Action<void, void>;
  manage: Action<void, void>;
};

export function useSubscription(onBecomingPro?: () => void): Subscription {
  const { api, billing, queryClient } = useServices();
  const { pro } = useText();
  const queryKey = useEntitlementKey();

  async function redeem({ receipt }: StoreEntitlement): Promise<boolean> {
    const entitlement = await api.call(receiptContract, { receipt, takeOver: true });
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, entitlement);
    if (!entitlement.isPro) return false;
    haptics.succeed();
    showToast({ message: pro.welcome, tone: 'success' });
    onBecomingPro?.();
    return true;
  }

  // Paying and confirming are two actions, so that Retry after a payment does not pay again.
  const confirm = useAction(async (paid: StoreEntitlement) => {
    if (!(await redeem(paid))) throw new ApiFailure('invalid_receipt');
  });
  const pay = useAction(async (planId: string) => billing?.purchase(planId), {
    onSuccess: (paid) => paid && confirm.run(paid),
  });

  const restore = useAction(async () => {
    const paid = await billing?.restore();
    if (!paid || !(await redeem(paid))) showToast({ message: pro.nothingToRestore });
  });

  const manage = useAction(async () => {
    await billing?.manage();
    await queryClient.invalidateQueries({ queryKey });
  });

  return {
    hasBilling: billing !== null,
    purchase: { run: pay.run, isRunning: pay.isRunning || confirm.isRunning },
    restore,
    manage,
  };
}
