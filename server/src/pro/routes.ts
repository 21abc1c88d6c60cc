import { entitlementContract, receiptContract, type InputOf } from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import { readEntitlement, receiptsToRecheck, recordSubscription } from './subscriptions';

const RECEIPTS_PER_MINUTE = 20;

export function proRoutes(dependencies: Dependencies): Route[] {
  const { receipts, log } = dependencies;

  async function redeem(userId: string, claim: InputOf<typeof receiptContract>) {
    if (!receipts) throw new ApiError('not_configured', 'This server takes no purchases.');
    const subscription = await receipts.verify(claim.receipt).catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The store cannot be reached. Try again.', { cause });
    });
    if (!subscription)
      throw new ApiError('invalid_receipt', 'The store does not know this receipt.');
    await recordSubscription(dependencies, { ...subscription, ...claim, userId });
  }

  return [
    route(entitlementContract, async ({ user }) => {
      for (const receipt of await receiptsToRecheck(dependencies, user.id)) {
        await redeem(user.id, { receipt, takeOver: false }).catch((error: unknown) =>
          log.warn({ error }, 'A subscription could not be checked, and stands as it was'),
        );
      }
      return readEntitlement(dependencies, user.id);
    }),

    route(
      receiptContract,
      async ({ user, input }) => {
        await redeem(user.id, input);
        return readEntitlement(dependencies, user.id);
      },
      { perMinute: RECEIPTS_PER_MINUTE },
    ),
  ];
}
