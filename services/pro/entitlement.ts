import { entitlementContract, receiptContract, type Entitlement } from '@wordwren/core';

import type { Api } from '@/services/api/api';

import type { Billing } from './billing';

async function reportPurchase(api: Api, billing: Billing | null, known: Entitlement) {
  const purchase = await billing?.getEntitlement();
  if (!purchase || purchase.expiresAt.toISOString() === known.proUntil) return known;
  return api.call(receiptContract, { receipt: purchase.receipt });
}

/** The server's word on Pro, once it has seen any purchase or renewal that only the device knew of. */
export async function fetchEntitlement(api: Api, billing: Billing | null): Promise<Entitlement> {
  const known = await api.call(entitlementContract, {});
  // Trouble with the store must not take away what the server has already granted.
  return reportPurchase(api, billing, known).catch(() => known);
}
