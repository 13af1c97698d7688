import type { Purchase, Target } from '@/types/contract';

import type { Database, PurchaseRow } from './database';

function purchaseOf(row: PurchaseRow): Purchase {
  const { target_kind: kind, target_id: id } = row;
  return {
    transactionId: row.transaction_id,
    productId: row.product_id,
    purchasedAt: row.purchased_at,
    ...(kind && id && { target: { kind, id } }),
  };
}

/** The first record of a transaction stands: adding it again changes nothing. */
export async function addPurchase(db: Database, purchase: Purchase, now: number): Promise<void> {
  await db
    .insertInto('purchases')
    .values({
      transaction_id: purchase.transactionId,
      product_id: purchase.productId,
      purchased_at: purchase.purchasedAt,
      recorded_at: new Date(now).toISOString(),
      target_kind: purchase.target?.kind ?? null,
      target_id: purchase.target?.id ?? null,
    })
    .onConflict((conflict) => conflict.column('transaction_id').doNothing())
    .execute();
}

export async function findPurchase(db: Database, id: string): Promise<Purchase | undefined> {
  const row = await db
    .selectFrom('purchases')
    .selectAll()
    .where('transaction_id', '=', id)
    .executeTakeFirst();
  return row && purchaseOf(row);
}

/** A pass dated in the future counts from when it was recorded, so a fast clock buys no time. */
export async function passesOf(db: Database, target: Target): Promise<Purchase[]> {
  const rows = await db
    .selectFrom('purchases')
    .selectAll()
    .where('target_id', '=', target.id)
    .where('target_kind', '=', target.kind)
    .execute();
  return rows.map((row) =>
    Date.parse(row.purchased_at) > Date.parse(row.recorded_at)
      ? purchaseOf({ ...row, purchased_at: row.recorded_at })
      : purchaseOf(row),
  );
}
