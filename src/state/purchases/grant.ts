import type { StoreTransaction } from '@/services/billing';
import type { Purchase, Receipt, Target } from '@/types/contract';

import { ONLY, type Transaction } from '../database';
import { passFrom } from '../replies';
import { entitlementsTable, findTarget } from '../tables';
import { addPass, readEntitlements } from './holdings';

/** Buying, confirming and restoring share one job, so that no two of them overlap. */
export const PURCHASE_JOB = 'purchases';

export function receiptOf(sold: StoreTransaction, target: Target | undefined): Receipt {
  const { transactionId, productId, purchasedAt, proof } = sold;
  return { transactionId, productId, purchasedAt, proof, target };
}

/** Applies a purchase that the backend has recorded. A pass whose target is gone gives nothing. */
export async function grant(tx: Transaction, purchase: Purchase): Promise<void> {
  if (purchase.productId === 'removeAds') {
    tx.put(entitlementsTable, ONLY, { ...(await readEntitlements(tx)), adsRemoved: true });
  } else if (purchase.target && (await findTarget(tx, purchase.target.id))) {
    await addPass(tx, purchase.target, passFrom(purchase));
  }
}
