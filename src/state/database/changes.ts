import type { Entry, KeyValueStore } from '@/services/keyValue';

/** An entry whose key may end in `*`, which removes every key that starts with the rest. */
export type Change = Entry;

export type ReadableStore = Pick<KeyValueStore, 'keys' | 'read'>;

export function isSweep([key]: Change): boolean {
  return key.endsWith('*');
}

/** Gives a key's value after the changes, or undefined where none of them touches it. */
export function outcomeOf(changes: readonly Change[]): (key: string) => string | null | undefined {
  const values = new Map<string, string | null>();
  const swept: string[] = [];
  for (const change of changes) {
    if (isSweep(change)) {
      const start = change[0].slice(0, -1);
      swept.push(start);
      for (const key of values.keys()) if (key.startsWith(start)) values.delete(key);
    } else {
      values.set(...change);
    }
  }
  return (key) => {
    if (values.has(key)) return values.get(key);
    return swept.some((start) => key.startsWith(start)) ? null : undefined;
  };
}

/** The store as it will read once the changes are made. */
export function withChanges(store: ReadableStore, changes: readonly Change[]): ReadableStore {
  if (changes.length === 0) return store;
  const valueAfter = outcomeOf(changes);
  return {
    async keys() {
      const keys = new Set([...(await store.keys()), ...changes.map(([key]) => key)]);
      return [...keys].filter((key) => valueAfter(key) !== null);
    },
    async read(keys) {
      const stored = await store.read(keys);
      return keys.map((key, index) => {
        const changed = valueAfter(key);
        return changed === undefined ? (stored[index] ?? null) : changed;
      });
    },
  };
}
