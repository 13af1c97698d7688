import { NIL, v5 } from 'uuid';

import { passExpiry } from '@/rules/passes';
import {
  type BoughtPass,
  type Entitlements,
  type KeptReceipt,
  NO_ENTITLEMENTS,
  type Order,
  type Pass,
} from '@/types/purchases';
import type { Target } from '@/types/target';

import { ONLY, type Reader, type Transaction } from '../database';
import { entitlementsTable, ordersTable, passesTable, receiptsTable } from '../tables';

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

/**
 * A pass bought on a clock that ran ahead keeps that date while the clock does, or it would seem
 * to have expired at once. When the clock is put right, it begins where the backend began it.
 */
export function isMisdated({ purchasedAt, startsAt }: BoughtPass, now: number): boolean {
  return startsAt !== undefined && Date.parse(purchasedAt) > now;
}

/** Stores a target's passes in order, with `added`. A transaction counts once, however often given. */
export async function putPasses(
  tx: Transaction,
  target: Target,
  now: number,
  ...added: BoughtPass[]
): Promise<void> {
  const held = await readPasses(tx, target.id);
  const all = [...new Map([...held, ...added].map((pass) => [pass.transactionId, pass])).values()]
    .map((pass) =>
      isMisdated(pass, now)
        ? { transactionId: pass.transactionId, purchasedAt: pass.startsAt as string }
        : pass,
    )
    .sort((a, b) => Date.parse(a.purchasedAt) - Date.parse(b.purchasedAt));
  for (const [index, pass] of all.entries()) {
    const expiresAt = new Date(passExpiry(all.slice(0, index + 1)) as number).toISOString();
    if (pass === held[index] && expiresAt === held[index].expiresAt) continue;
    const owner = { targetKind: target.kind, targetId: target.id };
    tx.put(passesTable, `${target.id}.${index}`, { ...pass, ...owner, expiresAt });
  }
}

/** A store's own id may hold any character, which a key may not. */
export function receiptId({ transactionId }: Pick<KeptReceipt, 'transactionId'>): string {
  return v5(transactionId, NIL);
}

export function keepReceipt(tx: Transaction, receipt: KeptReceipt): void {
  tx.put(receiptsTable, receiptId(receipt), receipt);
}
