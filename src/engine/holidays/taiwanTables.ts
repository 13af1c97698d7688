/**
 * Taiwan's government office calendar (行政院人事行政總處, 政府行政機關辦公日曆表), as rules.
 * docs/calendar.md says how to add a year.
 */
import type { IsoDate } from '../calendar/dates';
import { SHARED_FESTIVALS } from './china';
import { lunar, nth, on, type Rule, SUNDAY, term } from './rules';

export const FIRST_OFFICIAL_YEAR = 2017;

/** When the present rules for moving days off came into force. */
export const LAW_REVISED: IsoDate = '2025-06-13';

/** Days off by law, from the first year that this calendar covers them. */
export const TAIWAN_HOLIDAYS = [
  ['開國紀念日', on(1, 1), FIRST_OFFICIAL_YEAR],
  ['小年夜', lunar(1, -1), 2026],
  ['除夕', lunar(1, 0), FIRST_OFFICIAL_YEAR],
  ['春節', lunar(1, 1), FIRST_OFFICIAL_YEAR],
  ['春節', lunar(1, 2), FIRST_OFFICIAL_YEAR],
  ['春節', lunar(1, 3), FIRST_OFFICIAL_YEAR],
  ['和平紀念日', on(2, 28), FIRST_OFFICIAL_YEAR],
  ['兒童節', on(4, 4), FIRST_OFFICIAL_YEAR],
  ['清明節', term('清明'), FIRST_OFFICIAL_YEAR],
  ['勞動節', on(5, 1), 2026],
  ['端午節', lunar(5, 5), FIRST_OFFICIAL_YEAR],
  ['中秋節', lunar(8, 15), FIRST_OFFICIAL_YEAR],
  ['教師節', on(9, 28), 2025],
  ['國慶日', on(10, 10), FIRST_OFFICIAL_YEAR],
  ['臺灣光復暨金門古寧頭大捷紀念日', on(10, 25), 2025],
  ['行憲紀念日', on(12, 25), 2025],
] as const satisfies readonly Rule[];

/** Days that are marked. One that is a day off in some year is then listed as a holiday only. */
export const TAIWAN_FESTIVALS = [
  ...SHARED_FESTIVALS,
  ['小年夜', lunar(1, -1)],
  ['天公生', lunar(1, 9)],
  ['頭牙', lunar(2, 2)],
  ['媽祖生', lunar(3, 23)],
  ['尾牙', lunar(12, 16)],
  ['送神', lunar(12, 24)],
  ['開國紀念日', on(1, 1), 1946],
  ['和平紀念日', on(2, 28), 1995],
  ['婦女節', on(3, 8), 1946],
  ['植樹節', on(3, 12), 1946],
  ['青年節', on(3, 29), 1946],
  ['兒童節', on(4, 4), 1946],
  ['勞動節', on(5, 1), 1946],
  ['母親節', nth(2, SUNDAY, 5), 1946],
  ['原住民族日', on(8, 1), 2005],
  ['父親節', on(8, 8), 1946],
  ['軍人節', on(9, 3), 1955],
  ['教師節', on(9, 28), 1952],
  ['國慶日', on(10, 10), 1945],
  ['臺灣光復節', on(10, 25), 1946, 2024],
  ['國父誕辰紀念日', on(11, 12), 1945],
  ['行憲紀念日', on(12, 25), 1963],
] as const satisfies readonly Rule[];

export const TAIWAN_MOVED_DAYS = {
  substitute: '補假',
  bridge: '調整放假',
  makeupWork: '補行上班',
} as const;

interface AnnouncedYear {
  /** Weekdays given off, as `MM-DD`. */
  bridge?: readonly string[];
  /** Saturdays worked in exchange. */
  makeupWork?: readonly string[];
  /** Days off in place of weekend holidays. Give the whole list only if it differs from the law's. */
  substitute?: readonly string[];
  /** Only for a year that was issued again. A first issue counts as 30 June of the year before. */
  revised?: IsoDate;
}

export const ANNOUNCED_YEARS: Readonly<Record<number, AnnouncedYear>> = {
  2017: { bridge: ['02-27', '05-29', '10-09'], makeupWork: ['02-18', '06-03', '09-30'] },
  2018: { bridge: ['04-06', '12-31'], makeupWork: ['03-31', '12-22'] },
  2019: { bridge: ['02-08', '03-01', '10-11'], makeupWork: ['01-19', '02-23', '10-05'] },
  2020: { bridge: ['01-23', '06-26', '10-02'], makeupWork: ['02-15', '06-20', '09-26'] },
  2021: { bridge: ['02-10', '09-20'], makeupWork: ['02-20', '09-11'] },
  2022: { bridge: ['02-04'], makeupWork: ['01-22'] },
  2023: {
    bridge: ['01-20', '01-27', '02-27', '04-03', '06-23', '10-09'],
    makeupWork: ['01-07', '02-04', '02-18', '03-25', '06-17', '09-23'],
  },
  2024: { bridge: ['02-08'], makeupWork: ['02-17'] },
  2025: { bridge: ['01-27'], makeupWork: ['02-08'], revised: '2025-10-01' },
  2026: {},
  2027: {},
};
