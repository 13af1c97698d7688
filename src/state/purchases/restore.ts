import { isPassActive } from '@/rules/passes';
import {
  type Purchase,
  RECEIPTS_A_RESTORE,
  receiptSchema,
  restoreReplySchema,
} from '@/types/contract';
import type { KeptReceipt } from '@/types/purchases';

import { runJob } from '../jobs';
import { requireConnection, type Session } from '../session';
import { findTarget, receiptsTable } from '../tables';
import { keepReceipt, readPasses } from './holdings';
import { grant, PURCHASE_JOB, receiptOf, reconcile } from './orders';

export interface Restored {
  adsRemoved: boolean;
  /** How many profiles and pairings have an active pass from it. */
  passes: number;
  /** How many receipts the backend would not accept. */
  refused: number;
}

/** The device's receipts and the store's, less those of passes whose target is not here. */
async function usableReceipts({ db, billing }: Session): Promise<KeptReceipt[]> {
  const kept = (await db.list(receiptsTable)).map((each) => ({
    ...each,
    targetId: each.target?.id,
  }));
  const receipts = new Map<string, KeptReceipt>();
  for (const sold of [...kept, ...(await billing.restore())]) {
    const target = sold.targetId ? await findTarget(db, sold.targetId) : undefined;
    if (target !== null) receipts.set(sold.transactionId, receiptOf(sold, target));
  }
  return [...receipts.values()];
}

async function verified(session: Session, receipts: KeptReceipt[]): Promise<Purchase[]> {
  // One damaged receipt, as from an edited backup, must not spoil a request for the others.
  const sendable = receipts.filter((receipt) => receiptSchema.safeParse(receipt).success);
  const purchases: Purchase[] = [];
  for (let start = 0; start < sendable.length; start += RECEIPTS_A_RESTORE) {
    const body = { receipts: sendable.slice(start, start + RECEIPTS_A_RESTORE) };
    purchases.push(...(await session.request('/restore', restoreReplySchema, { body })).purchases);
  }
  return purchases;
}

/** Expired passes come back too, since a renewal counts on from the pass before it. */
export function restore(session: Session): Promise<Restored | undefined> {
  const { db, now } = session;
  return runJob(session, PURCHASE_JOB, async () => {
    await requireConnection(session);
    await reconcile(session);
    const receipts = await usableReceipts(session);
    const purchases = await verified(session, receipts);
    const ids = new Set(purchases.map(({ transactionId }) => transactionId));
    const accepted = receipts.filter(({ transactionId }) => ids.has(transactionId));
    await db.transact(async (tx) => {
      for (const purchase of purchases) await grant(tx, purchase, now());
      for (const receipt of accepted) keepReceipt(tx, receipt);
    });
    await reconcile(session);

    let passes = 0;
    for (const id of new Set(purchases.flatMap(({ target }) => target?.id ?? []))) {
      if (isPassActive(await readPasses(db, id), now())) passes++;
    }
    const adsRemoved = purchases.some(({ productId }) => productId === 'removeAds');
    return { adsRemoved, passes, refused: receipts.length - accepted.length };
  });
}
