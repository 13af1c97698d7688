import { lightFormat } from 'date-fns/lightFormat';

import type { PickedFile } from '@/services/pickFile';
import { shareFile } from '@/services/sharing';

import { type Database, ONLY, SaveError, useRecord } from '../database';
import { clearReading } from '../readings/removal';
import { lastBackupTable, profilesTable } from '../tables';
import { birthsDiffer } from './births';
import { type Backup, BackupError, backupText, checkSize, parseBackup } from './file';
import { merge } from './merge';
import { CARRIED, isSame, readRecords } from './records';

export { type Backup, BackupError, MOST_MEGABYTES } from './file';

/** Reads in a transaction, so that no change is half in the file. */
export async function makeBackup(db: Database, now: Date): Promise<string> {
  const text = backupText({ madeAt: now.toISOString(), records: await db.transact(readRecords) });
  checkSize(new TextEncoder().encode(text).length);
  return text;
}

export async function shareBackup(db: Database, now: Date): Promise<void> {
  const title = `almanac backup ${lightFormat(now, 'yyyy-MM-dd')}`;
  await shareFile({
    title,
    extension: 'json',
    mimeType: 'application/json',
    text: await makeBackup(db, now),
  });
  // A full device cannot note the time, and needs its backup most.
  await db
    .transact((tx) => tx.put(lastBackupTable, ONLY, { madeAt: now.toISOString() }))
    .catch(() => undefined);
}

export async function openBackup(file: PickedFile): Promise<Backup> {
  checkSize(file.size);
  const text = await file.text().catch(() => {
    throw new BackupError('unreadable');
  });
  return parseBackup(text);
}

/** Merges all of it or none, and resolves to whether anything was new. */
export function importBackup(db: Database, { records }: Backup): Promise<boolean> {
  return db
    .transact(async (tx) => {
      const ours = await readRecords(tx);
      const merged = merge(ours, records);
      for (const id of ours(profilesTable).keys()) {
        // As for an edit, a reply on its way is about the old birth.
        if (birthsDiffer(ours, merged, id)) clearReading(tx, id);
      }
      let hasNews = false;
      for (const table of CARRIED) {
        for (const id of ours(table).keys()) if (!merged(table).has(id)) tx.remove(table, id);
        for (const [id, record] of merged(table)) {
          if (isSame(ours(table).get(id), record)) continue;
          tx.put(table, id, record);
          hasNews = true;
        }
      }
      return hasNews;
    })
    .catch((error: unknown) => {
      throw error instanceof SaveError ? new BackupError('noRoom') : error;
    });
}

/** Undefined while it loads, and null if none was ever made on this device. */
export function useLastBackupTime(): string | null | undefined {
  const { data } = useRecord(lastBackupTable, ONLY);
  return data && data.madeAt;
}
