/**
 * Makes a change to several keys happen whole or not at all.
 *
 * The change is first written to one key, the journal, and from that moment it has happened:
 * reads see it, and it is copied to its own keys then, or with the next write, or at the next launch.
 */
import { z } from 'zod';

import type { Entry, KeyValueStore } from '@/services/keyValue';
import { parseJson } from '@/types/json';

import { type Change, isSweep, type ReadableStore, valueAfter, withChanges } from './changes';

const JOURNAL_KEY = 'journal';
/** The journal holds this much padding, so that a full store still has room to record a delete. */
const SPARE_LENGTH = 2048;

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

export interface JournaledStore extends ReadableStore {
  /** Rejects only if nothing was changed. Calls must not overlap. */
  commit(changes: readonly Change[]): Promise<void>;
}

export async function openJournal(store: KeyValueStore): Promise<JournaledStore> {
  const records: ReadableStore = {
    keys: async () => (await store.keys()).filter((key) => key !== JOURNAL_KEY),
    read: (keys) => store.read(keys),
  };
  const [stored] = await store.read([JOURNAL_KEY]);
  let pending: readonly Change[] = journalSchema.safeParse(parseJson(stored ?? '[]')).data ?? [
    [`unreadable.${JOURNAL_KEY}`, stored ?? null],
  ];

  function record(changes: readonly Change[], spare: number): Promise<void> {
    return store.write([[JOURNAL_KEY, JSON.stringify(changes) + ' '.repeat(spare)]]);
  }

  async function settle(): Promise<void> {
    try {
      const named = pending.filter((change) => !isSweep(change)).map(([key]) => key);
      const swept = pending.some(isSweep) ? await records.keys() : [];
      const entries = [...new Set([...swept, ...named])].flatMap((key): Entry[] => {
        const value = valueAfter(pending, key);
        return value === undefined ? [] : [[key, value]];
      });
      await store.write(entries);
      await record([], SPARE_LENGTH);
      pending = [];
    } catch {
      // The journal still holds the change, so nothing is lost.
    }
  }

  if (!stored || pending.length > 0) await settle();

  return {
    keys: () => withChanges(records, pending).keys(),
    read: (keys) => withChanges(records, pending).read(keys),
    async commit(changes) {
      if (pending.length === 0 && changes.length === 1 && !changes.some(isSweep)) {
        return store.write(changes);
      }
      const all = [...pending, ...changes];
      await record(all, changes.some(([, value]) => value === null) ? 0 : SPARE_LENGTH);
      pending = all;
      await settle();
    },
  };
}
