import type { Change, ReadableStore } from './changes';
import type { JournaledStore } from './journal';

/** Reads the old format's raw keys, and returns the changes that make the next format. */
export type Migration = (store: ReadableStore) => Promise<Change[]>;

/** The first entry turns format 1 into format 2, and so on. Never edit one that was released. */
const MIGRATIONS: readonly Migration[] = [];

const FORMAT_KEY = 'format';

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

export function formatStamp(format = MIGRATIONS.length + 1): Change {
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
