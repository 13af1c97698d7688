/**
 * A purchase is an order on the device from before the store is asked until the backend has
 * recorded its receipt. Only then is it granted, so a stop or an outage at any step loses nothing.
 */
import { BackendError } from '@/services/backend';
import { BillingError } from '@/services/billing';
import { purchaseSchema, type Receipt, type Target } from '@/types/contract';
import type { Order } from '@/types/purchases';

import { ONLY, type Transaction } from '../database';
import { runJob } from '../jobs';
import { requireConnection, type Session } from '../session';
import { ordersTable } from '../tables';
import { grant, receiptOf, PURCHASE_JOB } from './grant';
import { readOrders, readPasses } from './holdings';

export function isOrderFor(order: Order, target: Target | undefined): boolean {
  return order.target?.id === target?.id;
}

async function otherOrders(tx: Transaction, { target }: Order): Promise<Order[]> {
  return (await readOrders(tx)).filter((other) => !isOrderFor(other, target));
}

function keepOrder({ db }: Session, order: Order): Promise<void> {
  return db.transact(async (tx) =>
    tx.put(ordersTable, ONLY, [...(await otherOrders(tx, order)), order]),
  );
}

function closeOrder({ db }: Session, order: Order): Promise<void> {
  return db.transact(async (tx) => tx.put(ordersTable, ONLY, await otherOrders(tx, order)));
}

/** What the store sold for an order whose answer the app never stored. */
async function unheardReceipts({ db, billing }: Session, order: Order): Promise<Receipt[]> {
  const { productId, target } = order;
  const held = target ? await readPasses(db, target.id) : [];
  return (await billing.restore())
    .filter((sold) => sold.productId === productId && sold.targetId === target?.id)
    .filter((sold) => !held.some(({ transactionId }) => transactionId === sold.transactionId))
    .map((sold) => receiptOf(sold, target));
}

function isFinalRefusal(error: unknown): boolean {
  const code = error instanceof BackendError && error.code;
  return code === 'receiptRefused' || code === 'receiptUsed';
}

/** Resolves to whether the store had sold anything for the order. */
async function confirm(session: Session, order: Order): Promise<boolean> {
  const receipts = order.receipt ? [order.receipt] : await unheardReceipts(session, order);
  try {
    for (const body of receipts) {
      const purchase = await session.request('/receipts', purchaseSchema, { body });
      await session.db.transact((tx) => grant(tx, purchase));
    }
  } catch (error) {
    // The store still has the receipt, so Restore can offer it again.
    if (isFinalRefusal(error)) await closeOrder(session, order);
    throw error;
  }
  await closeOrder(session, order);
  return receipts.length > 0;
}

/**
 * Buys a pass for `target`, or ad removal without one, and resolves to true once it is granted.
 * An unfinished order for the same thing is finished instead, so trying again never pays twice.
 */
export function buy(session: Session, target?: Target): Promise<boolean | undefined> {
  return runJob(session, PURCHASE_JOB, async () => {
    await requireConnection(session);
    const unfinished = (await readOrders(session.db)).find((order) => isOrderFor(order, target));
    if (unfinished && (await confirm(session, unfinished))) return true;

    const order: Order = { productId: target ? 'pass30' : 'removeAds', target };
    await keepOrder(session, order);
    const sold = await session.billing.buy(order.productId, target?.id).catch(async (error) => {
      if (error instanceof BillingError) await closeOrder(session, order);
      throw error;
    });
    if (!sold) return closeOrder(session, order).then(() => false);

    const paid = { ...order, receipt: receiptOf(sold, target) };
    await keepOrder(session, paid);
    return confirm(session, paid);
  });
}

/** Finishes every unfinished order that it can, and rejects with the first failure. */
export async function confirmOrders(session: Session): Promise<void> {
  if ((await readOrders(session.db)).length === 0) return;
  await runJob(session, PURCHASE_JOB, async () => {
    await requireConnection(session);
    const failures: unknown[] = [];
    for (const order of await readOrders(session.db)) {
      await confirm(session, order).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  });
}
