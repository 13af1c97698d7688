import { z } from 'zod';

import { pairingSchema } from './reading';
import { targetSchema } from './target';

export const PRODUCT_IDS = ['pass30', 'removeAds'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

const sold = { transactionId: z.string().min(1), purchasedAt: z.iso.datetime() };
const goods = { productId: z.enum(PRODUCT_IDS), target: targetSchema.optional() };

/** One transaction's 30 days. A renewal is a record of its own, which expires later. */
export const passSchema = z.object({
  ...sold,
  targetKind: targetSchema.shape.kind,
  targetId: targetSchema.shape.id,
  /** When the backend began it, if it was bought on a clock that ran ahead. */
  startsAt: z.iso.datetime().optional(),
  expiresAt: z.iso.datetime(),
});
export type Pass = z.infer<typeof passSchema>;
export type BoughtPass = Pick<Pass, 'transactionId' | 'purchasedAt' | 'startsAt'>;

export const entitlementsSchema = z.object({
  adsRemoved: z.boolean(),
  freeReadingsUsed: z.int().min(0),
  freePairingsUsed: z.int().min(0),
  /** What has been paid for, with a free slot or with a pass, and is never charged again. */
  quotaProfileIds: z.array(z.string()),
  quotaPairingIds: z.array(z.string()),
});
export type Entitlements = z.infer<typeof entitlementsSchema>;

export const NO_ENTITLEMENTS: Entitlements = {
  adsRemoved: false,
  freeReadingsUsed: 0,
  freePairingsUsed: 0,
  quotaProfileIds: [],
  quotaPairingIds: [],
};

/** The store's proof of a sale. It grants nothing until the backend has accepted it. */
export const keptReceiptSchema = z.object({ ...sold, ...goods, proof: z.string() });
export type KeptReceipt = z.infer<typeof keptReceiptSchema>;

/** A purchase from before the store is asked until it is granted. */
export const orderSchema = z.object({
  ...goods,
  /** A new pairing waits here until it is paid for, so that cancelling leaves nothing behind. */
  draft: pairingSchema.optional(),
  /** When the store said that the payment is yet to be approved or made. */
  pendingSince: z.iso.datetime().optional(),
  /** Present once it is paid for. */
  receipt: keptReceiptSchema.optional(),
  /** Why the backend last refused the receipt. */
  refusal: z.enum(['receiptRefused', 'receiptUsed']).optional(),
});
export type Order = z.infer<typeof orderSchema>;
