import type { Entry, KeyValueStore } from '@/services/keyValue';

/** An entry whose key may end in `*`, which removes every key that starts with the rest. */
export type Change = Entry;

export type ReadableStore = Pick<KeyValueStore, 'keys' | 'read'>;

export function isSweep([key]: Change): boolean {
  return key.endsWith('*');
}

export function touches(change: Change, key: string): boolean {
  return isSweep(change) ? key.startsWith(change[0].slice(0, -1)) : key === change[0];
}

/** A key's value after the changes, or undefined where none of them touches it. */
export function valueAfter(changes: readonly Change[], key: string): string | null | undefined {
  for (let index = changes.length - 1; index >= 0; index--) {
    const change = changes[index] as Change;
    if (touches(change, key)) return change[1];
  }
  return undefined;
}

/** The store as it will read once the changes are made. */
export function withChanges(store: ReadableStore, changes: readonly Change[]): ReadableStore {
  if (changes.length === 0) return store;
  return {
    async keys() {
      const keys = new Set([...(await store.keys()), ...changes.map(([key]) => key)]);
      return [...keys].filter((key) => valueAfter(changes, key) !== null);
    },
    async read(keys) {
      const stored = await store.read(keys);
      return keys.map((key, index) => {
        const changed = valueAfter(changes, key);
        return changed === undefined ? (stored[index] ?? null) : changed;
      });
    },
  };
}
