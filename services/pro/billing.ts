export type Offer = {
  planId: string;
  period: 'monthly' | 'yearly';
  /** As the store writes it, in the user's currency. */
  price: string;
};

/** What the device's store account has paid for. Only the server's check of it makes a user Pro. */
export type StoreEntitlement = { receipt: string; expiresAt: Date };

/** An app store's subscriptions. */
export type Billing = {
  getOffers(): Promise<Offer[]>;
  /** Gives null if the user backs out. */
  purchase(planId: string): Promise<StoreEntitlement | null>;
  /** Asks the store for an earlier purchase, which may make the user sign in to it. */
  restore(): Promise<StoreEntitlement | null>;
  /** The latest purchase that the device knows of, without asking the user anything. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Shows the store's own page for changing or cancelling the plan. */
  manage(): Promise<void>;
};
