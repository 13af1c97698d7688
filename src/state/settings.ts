import { keysOf } from '@/engine';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/types/settings';

import { type Database, ONLY, table, type Transaction, useRecord } from './database';

export const settingsTable = table('settings', settingsSchema);

export async function putSettings(tx: Transaction, changed: Partial<Settings>): Promise<void> {
  const stored = (await tx.get(settingsTable, ONLY)) ?? DEFAULT_SETTINGS;
  // Most screens redraw when the settings are written.
  if (keysOf(changed).every((key) => changed[key] === stored[key])) return;
  tx.put(settingsTable, ONLY, { ...stored, ...changed });
}

export function changeSettings(db: Database, changed: Partial<Settings>): Promise<void> {
  return db.transact((tx) => putSettings(tx, changed));
}

export function useSettings(): Settings {
  return useRecord(settingsTable, ONLY).data ?? DEFAULT_SETTINGS;
}
