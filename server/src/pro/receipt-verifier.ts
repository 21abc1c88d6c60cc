export type ReceiptVerifier = object;
