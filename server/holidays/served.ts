import { type Holiday, holidays, type Region, replacesYear } from '@/engine';

import type { Database } from '../storage/database';
import { findHolidayYear } from '../storage/holidayYears';

/** An imported year, unless this release knows a later revision of it. */
export async function servedHolidays(
  db: Database,
  region: Region,
  year: number,
): Promise<Holiday[]> {
  const builtIn = holidays(region, year);
  const imported = await findHolidayYear(db, region, year);
  return imported && replacesYear(imported, builtIn) ? imported : builtIn;
}
