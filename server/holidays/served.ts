import { setTimeout as sleep } from 'node:timers/promises';

import { type Holiday, holidays, type Region, replacesYear } from '@/engine';

import type { Database } from '../storage/database';
import { findHolidayYear } from '../storage/holidayYears';

const PATIENCE_MS = 2000;

/** An imported year, unless this release knows a later revision of it or the database is down. */
export async function servedHolidays(
  db: Database,
  region: Region,
  year: number,
): Promise<Holiday[]> {
  const builtIn = holidays(region, year);
  const imported = await Promise.race([
    findHolidayYear(db, region, year).catch(() => undefined),
    sleep(PATIENCE_MS, undefined, { ref: false }),
  ]);
  return imported && replacesYear(imported, builtIn) ? imported : builtIn;
}
