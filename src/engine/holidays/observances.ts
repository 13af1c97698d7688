import type { IsoDate } from '../calendar/dates';
import { type Holiday, type HolidayKind, isDayOff, type Region } from './holiday';

/** What the enabled regions make of one date. */
export interface Observances {
  /** The weightiest first. A festival that two regions keep is here once. */
  rows: Holiday[];
  /** The regions that are off work. */
  offIn: Region[];
  isMakeupWork: boolean;
}

const BY_WEIGHT: readonly HolidayKind[] = [
  'makeupWork',
  'holiday',
  'substitute',
  'bridge',
  'festival',
];

function observancesOf(sameDay: readonly Holiday[]): Observances {
  const rows = new Map<string, Holiday>();
  for (const kind of BY_WEIGHT) {
    for (const row of sameDay.filter((each) => each.kind === kind)) {
      // A festival that is no day off in Taiwan is credited to the tradition that it comes from.
      const kept = rows.get(row.name);
      if (!kept || (kept.kind === 'festival' && row.region === 'CN')) rows.set(row.name, row);
    }
  }
  return {
    rows: [...rows.values()],
    offIn: [...new Set(sameDay.filter(isDayOff).map(({ region }) => region))],
    isMakeupWork: sameDay.some(({ kind }) => kind === 'makeupWork'),
  };
}

export function observancesByDate(rows: readonly Holiday[]): Map<IsoDate, Observances> {
  const byDate = new Map<IsoDate, Holiday[]>();
  for (const row of rows) byDate.set(row.date, [...(byDate.get(row.date) ?? []), row]);
  return new Map([...byDate].map(([date, sameDay]) => [date, observancesOf(sameDay)]));
}

/** A weekend or any region's day off, unless it is a make-up workday. */
export function isRedDay(isWeekend: boolean, observed: Observances | undefined): boolean {
  return observed ? !observed.isMakeupWork && (isWeekend || observed.offIn.length > 0) : isWeekend;
}

/** Whether a region's year of rows is a forecast, or from before its days off are known. */
export function standingOf(rows: readonly Holiday[]): 'official' | 'provisional' | 'unlisted' {
  if (!rows.some(isDayOff)) return 'unlisted';
  return rows.some(({ provisional }) => provisional) ? 'provisional' : 'official';
}
