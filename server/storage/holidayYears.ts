import type { Holiday, Region } from '@/engine';

import type { Database } from './database';

/** Replaces the whole year in one statement. */
export async function saveHolidayYear(
  db: Database,
  region: Region,
  year: number,
  rows: Holiday[],
): Promise<void> {
  const contents = { rows_json: JSON.stringify(rows) };
  await db
    .insertInto('holiday_years')
    .values({ region, year, ...contents })
    .onConflict((conflict) => conflict.columns(['region', 'year']).doUpdateSet(contents))
    .execute();
}

export async function findHolidayYear(
  db: Database,
  region: Region,
  year: number,
): Promise<Holiday[] | undefined> {
  const found = await db
    .selectFrom('holiday_years')
    .select('rows_json')
    .where((eb) => eb.and({ region, year }))
    .executeTakeFirst();
  return found && (JSON.parse(found.rows_json) as Holiday[]);
}
