import { z } from "zod";

const MAX_RECEIPT_LENGTH = 100_000;

export const receiptSchema = z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) });

/** What `purchaseVerifier.verifyReceipt` resolves to for a receipt that the store accepts. */
export const subscriptionSchema = z.object({
  subscriptionId: z.string().min(1),
  expiresAt: z.date(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
});
