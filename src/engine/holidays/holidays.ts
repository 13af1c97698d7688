import { checkYear } from '../calendar/dates';
import { type CHINA_FESTIVALS, chinaRows } from './china';
import type { Holiday, Region } from './holiday';
import { type JAPAN_EXTRA_DAYS, type JAPAN_HOLIDAYS, japanRows } from './japan';
import { taiwanRows } from './taiwan';
import type { TAIWAN_FESTIVALS, TAIWAN_HOLIDAYS, TAIWAN_MOVED_DAYS } from './taiwanTables';

type Rules =
  typeof CHINA_FESTIVALS | typeof JAPAN_HOLIDAYS | typeof TAIWAN_FESTIVALS | typeof TAIWAN_HOLIDAYS;
type Values<Table> = Table[keyof Table];

/** Every name that the built-in rules give. */
export type HolidayName =
  Rules[number][0] | Values<typeof JAPAN_EXTRA_DAYS> | Values<typeof TAIWAN_MOVED_DAYS>;

const ROWS = { TW: taiwanRows, CN: chinaRows, JP: japanRows };

/** A region's holidays, moved days and festivals in a Gregorian year, in date order. */
export function holidays(region: Region, year: number): Holiday[] {
  checkYear(year);
  return ROWS[region](year);
}
