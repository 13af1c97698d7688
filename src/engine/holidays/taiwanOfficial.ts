import { checkYear, type IsoDate, isWeekend, toDayNumber } from '../calendar/dates';
import { type Holiday, rowsOf } from './holidays';
import type { Entry } from './region';
import { entriesOf, isInYear } from './rules';
import { withFestivals } from './taiwan';
import { TAIWAN_HOLIDAYS, TAIWAN_MOVED_DAYS } from './taiwanTables';

/** A line of the government's office calendar. */
export interface OfficialDay {
  date: IsoDate;
  isDayOff: boolean;
  note: string;
}

/** The official notes that this app words differently. */
const OUR_NAMES = new Map([
  ['農曆除夕', ['除夕']],
  ['民族掃墓節', ['清明節']],
  ['兒童節及民族掃墓節', ['兒童節', '清明節']],
  ['兒童節及清明節', ['兒童節', '清明節']],
  ['孔子誕辰紀念日', ['教師節']],
  ['孔子誕辰紀念日/教師節', ['教師節']],
  ['調整上班', [TAIWAN_MOVED_DAYS.makeupWork]],
  ['放假', [TAIWAN_MOVED_DAYS.substitute]],
]);

function entriesOfDay(day: number, isDayOff: boolean, note: string, law: Entry[]): Entry[] {
  const moved = (kind: keyof typeof TAIWAN_MOVED_DAYS): Entry => ({
    day,
    name: TAIWAN_MOVED_DAYS[kind],
    kind,
  });
  if (note === '') {
    if (isDayOff === isWeekend(day)) return [];
    return [moved(isDayOff ? 'bridge' : 'makeupWork')];
  }
  return (OUR_NAMES.get(note) ?? [note]).map((name): Entry => {
    if (!isDayOff) return { day, name, kind: isWeekend(day) ? 'makeupWork' : 'festival' };
    if (name === TAIWAN_MOVED_DAYS.substitute) return moved('substitute');
    // Before the law made 小年夜 a holiday, it was given in exchange for a Saturday.
    const isExchanged = name === '小年夜' && !law.some((holiday) => holiday.name === name);
    if (isExchanged || name === TAIWAN_MOVED_DAYS.bridge) return moved('bridge');
    return { day, name, kind: 'holiday' };
  });
}

/**
 * An official year as rows, with the names, kinds and festivals of the built-in years. A note that
 * is not known stays as it came. Ordinary days, and days of other years, give no row.
 */
export function taiwanRowsFromOfficial(
  year: number,
  days: readonly OfficialDay[],
  revised: IsoDate,
): Holiday[] {
  checkYear(year);
  const law = entriesOf(TAIWAN_HOLIDAYS, year, 'holiday');
  const official = days.flatMap(({ date, isDayOff, note }) => {
    const day = toDayNumber(date);
    return isInYear(day, year) ? entriesOfDay(day, isDayOff, note.trim(), law) : [];
  });
  return rowsOf('TW', withFestivals(year, official, { provisional: false, revised }));
}
