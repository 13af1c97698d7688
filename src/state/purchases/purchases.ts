/**
 * A purchase is an order on the device from before the store is asked until the backend has
 * recorded its receipt. Only then is it granted, and only then finished with the store, so a stop,
 * an outage or a refusal at any step loses nothing.
 */
import { BackendError } from '@/services/backend';
import { BillingError } from '@/services/billing';
import { onReturnOrReconnect } from '@/services/network';
import { purchaseSchema } from '@/types/contract';
import type { KeptReceipt, Order } from '@/types/purchases';
import type { Pairing } from '@/types/reading';
import type { Target } from '@/types/target';

import { runJob } from '../jobs';
import { requireConnection, type Session, timestamp } from '../session';
import { readOrders } from './holdings';
import {
  grant,
  isOrderFor,
  markPaid,
  paidBy,
  PURCHASE_JOB,
  reconcile,
  replaceOrders,
  unpaidFor,
} from './orders';

export { isOrderFor };

/** How soon to look again when another dealing with the store is under way. */
const BUSY_MS = 1000;

async function confirm(session: Session, receipt: KeptReceipt): Promise<void> {
  const { db, request, now } = session;
  try {
    const purchase = await request('/receipts', purchaseSchema, { body: receipt });
    await db.transact((tx) => grant(tx, purchase, now()));
  } catch (error) {
    const refusal = error instanceof BackendError && error.code;
    if (refusal === 'receiptRefused' || refusal === 'receiptUsed') {
      const { productId, target, transactionId } = receipt;
      const refused = { productId, target, receipt, refusal };
      await db.transact((tx) => replaceOrders(tx, paidBy(transactionId), refused));
    }
    throw error;
  }
  // It is granted, so nothing may now look like a failure that invites a second purchase.
  await reconcile(session).catch(() => undefined);
}

export type Bought = 'granted' | 'pending' | 'cancelled';

/**
 * Buys a pass for `target`, or ad removal without one. `draft` is a pairing to store once it is
 * paid for. An order for the same thing is carried on instead, so trying again never pays twice.
 */
export function buy(
  session: Session,
  target?: Target,
  draft?: Pairing,
): Promise<Bought | undefined> {
  const { db, billing } = session;
  const setOrder = (...order: Order[]): Promise<void> =>
    db.transact((tx) => replaceOrders(tx, unpaidFor(target), ...order));

  async function carryOn(receipt: KeptReceipt | null | undefined): Promise<Bought> {
    if (!receipt) return 'pending';
    await confirm(session, receipt);
    return 'granted';
  }

  return runJob<Bought>(session, PURCHASE_JOB, async () => {
    await requireConnection(session);
    await reconcile(session);
    const earlier = (await readOrders(db)).find((order) => isOrderFor(order, target));
    if (earlier) return carryOn(earlier.receipt);

    const order: Order = { productId: target ? 'pass30' : 'removeAds', target, draft };
    const unclaimed =
      draft && (await billing.unfinished()).find((sold) => sold.targetId === draft.id);
    await setOrder(order);
    const sold =
      unclaimed ??
      (await billing.buy(order.productId, target?.id).catch(async (error) => {
        if (error instanceof BillingError) await setOrder();
        throw error;
      }));
    if (sold === null) return setOrder().then(() => 'cancelled');
    if (sold === 'pending') {
      return setOrder({ ...order, pendingSince: timestamp(session) }).then(() => 'pending');
    }
    return carryOn(await db.transact((tx) => markPaid(tx, sold)));
  });
}

/**
 * Finishes every paid order that it can, and rejects with the first failure. It never buys.
 * Resolves to false, having done nothing, while another dealing with the store is under way.
 */
export async function confirmOrders(session: Session): Promise<boolean> {
  const { db, billing } = session;
  if ((await readOrders(db)).length + (await billing.unfinished()).length === 0) return true;
  const hasRun = await runJob(session, PURCHASE_JOB, async () => {
    await reconcile(session);
    const receipts = (await readOrders(db)).flatMap(({ receipt }) => receipt ?? []);
    if (receipts.length > 0) await requireConnection(session);
    const failures: unknown[] = [];
    for (const receipt of receipts) {
      await confirm(session, receipt).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
    return true;
  });
  return hasRun ?? false;
}

/** Confirms now, on return, on reconnecting and as sales arrive. Returns the way to stop. */
export function watchOrders(session: Session): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function attempt(): Promise<void> {
    // An order that stays unconfirmed is on the screen, with Retry.
    const hasRun = await confirmOrders(session).catch(() => true);
    if (hasRun) return;
    clearTimeout(timer);
    timer = setTimeout(attempt, BUSY_MS);
  }
  void attempt();
  const stops = [onReturnOrReconnect(attempt), session.billing.onTransaction(attempt)];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
