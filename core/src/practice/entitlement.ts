import { z } from 'zod';

import { nothing, type Contract } from '../contract';
import { userText } from '../text';

const MAX_RECEIPT_LENGTH = 32_000;

const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** The end of the paid period, which is past once it has lapsed. */
  proUntil: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementContract = {
  method: 'get',
  path: '/entitlement',
  access: 'user',
  input: nothing,
  reply: entitlementSchema,
} satisfies Contract;

export const receiptContract = {
  method: 'post',
  path: '/receipts',
  access: 'user',
  input: z.object({
    receipt: userText(MAX_RECEIPT_LENGTH),
    /** Moves the subscription here if another account holds it. */
    takeOver: z.boolean().default(false),
  }),
  reply: entitlementSchema,
} satisfies Contract;
