export type Subscription = {
  /** The store's id for it, which stays the same through renewals. */
  id: string;
  /** The end of the paid period, or the moment of a refund. */
  expiresAt: Date;
};

export type ReceiptVerifier = {
  /**
   * Asks the store how the receipt's subscription stands now, however old the receipt is.
   * Gives null for a receipt that the store does not know, and throws if the store cannot answer.
   */
  verify(receipt: string): Promise<Subscription | null>;
};
