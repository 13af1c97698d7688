import { passExpiry } from '@/rules/passes';
import { type Entitlements, NO_ENTITLEMENTS, type Order, type Pass } from '@/types/purchases';
import type { Target } from '@/types/target';

import { ONLY, type Reader, type Transaction } from '../database';
import { entitlementsTable, ordersTable, passesTable } from '../tables';

export async function readEntitlements(reader: Reader): Promise<Entitlements> {
  return (await reader.get(entitlementsTable, ONLY)) ?? NO_ENTITLEMENTS;
}

export async function readOrders(reader: Reader): Promise<Order[]> {
  return (await reader.get(ordersTable, ONLY)) ?? [];
}

export async function readPasses(reader: Reader, targetId: string): Promise<Pass[]> {
  const passes: Pass[] = [];
  for (;;) {
    const pass = await reader.get(passesTable, `${targetId}.${passes.length}`);
    if (!pass) return passes;
    passes.push(pass);
  }
}

/** A transaction that the target already has changes nothing. */
export async function addPass(
  tx: Transaction,
  target: Target,
  bought: Pick<Pass, 'transactionId' | 'purchasedAt'>,
): Promise<void> {
  const held = await readPasses(tx, target.id);
  if (held.some(({ transactionId }) => transactionId === bought.transactionId)) return;
  const all = [...held, bought].sort(
    (a, b) => Date.parse(a.purchasedAt) - Date.parse(b.purchasedAt),
  );
  for (const [index, { transactionId, purchasedAt }] of all.entries()) {
    if (index < all.indexOf(bought)) continue;
    tx.put(passesTable, `${target.id}.${index}`, {
      transactionId,
      purchasedAt,
      targetKind: target.kind,
      targetId: target.id,
      expiresAt: new Date(passExpiry(all.slice(0, index + 1)) as number).toISOString(),
    });
  }
}
