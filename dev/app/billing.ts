import type { Billing } from '@/services/pro/billing';

export const localBilling: Billing = {};
