import type { IsoDate } from '../calendar/dates';

export const HOLIDAY_KINDS = ['holiday', 'bridge', 'makeupWork', 'substitute', 'festival'] as const;

export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

/** A row before its region and source are known. `day` is a day number. */
export interface Entry {
  day: number;
  name: string;
  kind: HolidayKind;
}

export interface RegionYear {
  entries: readonly Entry[];
  /** The year follows the law as it stands, and its government has not announced it yet. */
  provisional: boolean;
  /** When the year's source was last revised. */
  revised: IsoDate;
}

/** All that the app and the backend know of a region, but for its words. */
export interface RegionDescriptor<Name extends string = string> {
  yearOf: (year: number) => RegionYear;
  /** Every name that `yearOf` gives. The compiler asks each language for them. */
  names: readonly Name[];
  isOnByDefault: boolean;
  /** Where days off are announced: the ISO 3166 code of its devices, and the first year listed. */
  government?: { country: string; firstYear: number };
  /** The language of its names, where that is not Chinese. They are shown beside the translation. */
  nameLanguage?: string;
  /** Its names for festivals that other regions call otherwise, so that each is listed once. */
  commonNames?: Readonly<Partial<Record<string, string>>>;
  /** No other region shows its festivals, except as days off. */
  ownsItsFestivals?: boolean;
}
