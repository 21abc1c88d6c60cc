import { z } from 'zod';

const localReceiptSchema = z.object({
  id: z.uuid(),
  expiresAt: z.iso.datetime().pipe(z.coerce.date()),
});

/** A local receipt is its subscription as JSON, unsigned. */
export function readLocalReceipt(receipt: string): z.infer<typeof localReceiptSchema> | null {
  try {
    return localReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
