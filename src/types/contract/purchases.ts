import { z } from 'zod';

import { PRODUCT_IDS } from '../purchases';
import { targetSchema } from '../target';
import { refusalSchema } from './refusals';

export { PRODUCT_IDS, type ProductId } from '../purchases';
export { type Target, targetSchema } from '../target';

/** The `proof` of a receipt that no store issued. Only a backend run with `DEMO=1` accepts it. */
export const CANNED_PROOF = 'canned';

/** A longer history is restored in several requests. */
export const RECEIPTS_A_RESTORE = 50;

const saleSchema = z.object({
  transactionId: z.string().regex(/^[!-~]{1,200}$/),
  productId: z.enum(PRODUCT_IDS),
  /** As the store dated it, in UTC: `2027-01-06T07:00:00.000Z`. */
  purchasedAt: z.iso.datetime().max(30),
  /** A pass needs one, unless the backend has its transaction already. Ad removal has none. */
  target: targetSchema.optional(),
});

export const purchaseSchema = saleSchema.extend({
  /** When a pass that was dated in the future arrived, which is when it begins. */
  startsAt: z.iso.datetime().optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The body of `POST /receipts`, which answers with the `Purchase` as first recorded. */
export const receiptSchema = saleSchema.extend({ proof: z.string().min(1).max(8192) });
export type Receipt = z.infer<typeof receiptSchema>;

export const restoreRequestSchema = z.object({
  receipts: z.array(receiptSchema).max(RECEIPTS_A_RESTORE),
});

export const restoreReplySchema = z.object({
  /** Each good transaction once, expired passes too, with the target that it was bought for. */
  purchases: z.array(purchaseSchema),
  refused: z.array(refusalSchema.extend({ transactionId: purchaseSchema.shape.transactionId })),
});
export type RestoreReply = z.infer<typeof restoreReplySchema>;

/** The demo store's one account: what it has sold to any install of this backend. */
export const demoSalesSchema = z.array(saleSchema);
