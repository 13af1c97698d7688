import { checkYear, fromDayNumber, type IsoDate } from '../calendar/dates';
import type { HolidayKind, RegionYear } from './region';
import { describeRegion, type Region } from './regions';

export interface Holiday extends Omit<RegionYear, 'entries'> {
  date: IsoDate;
  region: Region;
  /** As the region's government writes it. A fetched row may hold any text. */
  name: string;
  kind: HolidayKind;
}

/** Rows in date order. Entries of one day keep the order that they came in. */
export function rowsOf(region: Region, { entries, ...source }: RegionYear): Holiday[] {
  return [...entries]
    .sort((a, b) => a.day - b.day)
    .map(({ day, name, kind }) => ({ date: fromDayNumber(day), name, kind, region, ...source }));
}

/** A region's holidays, moved days and festivals in a Gregorian year, in date order. */
export function holidays(region: Region, year: number): Holiday[] {
  checkYear(year);
  return rowsOf(region, describeRegion(region).yearOf(year));
}

export function isDayOff({ kind }: Pick<Holiday, 'kind'>): boolean {
  return kind !== 'festival' && kind !== 'makeupWork';
}

function lastRevised(rows: readonly Holiday[]): IsoDate {
  return rows.reduce((latest, { revised }) => (revised > latest ? revised : latest), '');
}

/** A fetched year replaces the one in hand only if it is not empty and not older. */
export function replacesYear(fetched: readonly Holiday[], inHand: readonly Holiday[]): boolean {
  return fetched.length > 0 && lastRevised(fetched) >= lastRevised(inHand);
}
