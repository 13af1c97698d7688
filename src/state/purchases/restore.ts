import { isPassActive } from '@/rules/passes';
import { BackendError } from '@/services/backend';
import {
  type Purchase,
  type Receipt,
  RECEIPTS_A_RESTORE,
  restoreReplySchema,
} from '@/types/contract';

import { ONLY } from '../database';
import { runJob } from '../jobs';
import { requireConnection, type Session } from '../session';
import { findTarget, ordersTable } from '../tables';
import { grant, receiptOf, PURCHASE_JOB } from './grant';
import { readOrders, readPasses } from './holdings';

export interface Restored {
  adsRemoved: boolean;
  /** How many profiles and pairings have an active pass from it. */
  passes: number;
}

/** The store's receipts, less those of passes whose target is not on this device. */
async function usableReceipts({ db, billing }: Session): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const sold of await billing.restore()) {
    const target = sold.targetId ? await findTarget(db, sold.targetId) : undefined;
    if (target !== null) receipts.push(receiptOf(sold, target));
  }
  return receipts;
}

async function verified(session: Session, receipts: Receipt[]): Promise<Purchase[]> {
  const purchases: Purchase[] = [];
  for (let start = 0; start < receipts.length; start += RECEIPTS_A_RESTORE) {
    const body = { receipts: receipts.slice(start, start + RECEIPTS_A_RESTORE) };
    purchases.push(...(await session.request('/restore', restoreReplySchema, { body })).purchases);
  }
  if (receipts.length > 0 && purchases.length === 0) {
    throw new BackendError('refused', 'receiptRefused');
  }
  return purchases;
}

/** Expired passes come back too, since a renewal counts on from the pass before it. */
export function restore(session: Session): Promise<Restored | undefined> {
  return runJob(session, PURCHASE_JOB, async () => {
    await requireConnection(session);
    const purchases = await verified(session, await usableReceipts(session));
    const confirmed = new Set<string | undefined>(purchases.map((each) => each.transactionId));

    return session.db.transact(async (tx) => {
      for (const purchase of purchases) await grant(tx, purchase);
      const orders = await readOrders(tx);
      const open = orders.filter(({ receipt }) => !confirmed.has(receipt?.transactionId));
      if (open.length < orders.length) tx.put(ordersTable, ONLY, open);

      let passes = 0;
      for (const id of new Set(purchases.flatMap(({ target }) => target?.id ?? []))) {
        if (isPassActive(await readPasses(tx, id), session.now())) passes++;
      }
      return { adsRemoved: purchases.some(({ productId }) => productId === 'removeAds'), passes };
    });
  });
}
