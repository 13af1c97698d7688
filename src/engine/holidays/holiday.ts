import { fromDayNumber, type IsoDate } from '../calendar/dates';

export const REGIONS = ['TW', 'CN', 'JP'] as const;
export const HOLIDAY_KINDS = ['holiday', 'bridge', 'makeupWork', 'substitute', 'festival'] as const;

export type Region = (typeof REGIONS)[number];
export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

export interface Holiday {
  date: IsoDate;
  region: Region;
  /** In Traditional Chinese, or in Japanese for Japan. A fetched row may hold any text. */
  name: string;
  kind: HolidayKind;
  /** The year follows the law as it stands, and its government has not announced it yet. */
  provisional: boolean;
  /** When the year's source was last revised. */
  revised: IsoDate;
}

/** A row before its region and source are known. `day` is a day number. */
export interface Entry {
  day: number;
  name: string;
  kind: HolidayKind;
}

/** Rows in date order. Entries of one day keep the order that they came in. */
export function rowsOf(
  entries: readonly Entry[],
  source: Pick<Holiday, 'region' | 'provisional' | 'revised'>,
): Holiday[] {
  return [...entries]
    .sort((a, b) => a.day - b.day)
    .map(({ day, name, kind }) => ({ date: fromDayNumber(day), name, kind, ...source }));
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
