import { readFileSync, statSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { fromDayNumber, HOLIDAY_KINDS, taiwanRowsFromOfficial } from '@/engine';

import { backendDay } from '../clock';
import type { Database } from '../storage/database';
import { saveHolidayYear } from '../storage/holidayYears';
import { readOfficeCalendar } from './officeCalendar';

/** A year's file is about 7 KB. */
const LARGEST_FILE = 1024 * 1024;

function readText(file: string, encoding: string): string {
  if (statSync(file).size > LARGEST_FILE) throw new Error(`${file} is too large for a calendar.`);
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = readFileSync(file);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `${file} is not ${decoder.encoding} text. Add --encoding big5 for a Big5 file, ` +
        'such as Excel saves in Taiwan, and leave the option out for UTF-8.',
    );
  }
}

/** Stores the file's year as revised today, and resolves to a summary of it. */
export async function importFile(
  db: Database,
  file: string,
  encoding: string,
  now: number,
): Promise<string> {
  const { year, days } = readOfficeCalendar(readText(file, encoding));
  const rows = taiwanRowsFromOfficial(year, days, fromDayNumber(backendDay(now)));
  if (!rows.some(({ kind }) => kind === 'holiday')) throw new Error('The file names no holiday.');
  await saveHolidayYear(db, 'TW', year, rows);
  const counts = HOLIDAY_KINDS.map(
    (kind) => `${rows.filter((row) => row.kind === kind).length} ${kind}`,
  );
  return `Imported Taiwan's calendar for ${year}: ${counts.join(', ')}.`;
}
