import { z } from 'zod';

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
  expiresAt: z.iso.datetime(),
});
export type Pass = z.infer<typeof passSchema>;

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

/** A purchase from before the store is asked until the backend has recorded it. */
export const orderSchema = z.object({
  ...goods,
  receipt: z.object({ ...sold, ...goods, proof: z.string() }).optional(),
});
export type Order = z.infer<typeof orderSchema>;
