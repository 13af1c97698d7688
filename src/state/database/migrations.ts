import { NIL, v5 } from 'uuid';
import { z } from 'zod';

import { parseJson } from '@/types/json';

import type { Change, ReadableStore } from './changes';
import type { JournaledStore } from './journal';

/** Reads the old format's raw keys, and returns the changes that make the next format. */
export type Migration = (store: ReadableStore) => Promise<Change[]>;

/** Format 2 keeps each receipt from the moment of payment, for Restore and for backups. */
async function keepPaidReceipts(store: ReadableStore): Promise<Change[]> {
  const ordersSchema = z.array(
    z.object({ receipt: z.looseObject({ transactionId: z.string() }).optional() }),
  );
  const [text] = await store.read(['orders.only']);
  const orders = ordersSchema.safeParse(parseJson(text ?? '[]')).data ?? [];
  return orders
    .flatMap(({ receipt }) => receipt ?? [])
    .map((receipt) => [`receipt.${v5(receipt.transactionId, NIL)}`, JSON.stringify(receipt)]);
}

/** The first entry turns format 1 into format 2, and so on. Never edit one that was released. */
const MIGRATIONS: readonly Migration[] = [keepPaidReceipts];

export const FORMAT = MIGRATIONS.length + 1;

const FORMAT_KEY = 'format';

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

export function formatStamp(format = FORMAT): Change {
  return [FORMAT_KEY, String(format)];
}

/** Each step commits together with its new format number, so a stop never repeats half of one. */
export async function migrate(store: JournaledStore, migrations = MIGRATIONS): Promise<void> {
  const [stamp] = await store.read([FORMAT_KEY]);
  const latest = migrations.length + 1;
  if (!stamp) return store.commit([formatStamp(latest)]);
  if (Number(stamp) > latest) throw new NewerFormatError();
  for (const [index, migration] of migrations.entries()) {
    if (index + 1 < Number(stamp)) continue;
    await store.commit([...(await migration(store)), formatStamp(index + 2)]);
  }
}
