/**
 * Japan's Act on National Holidays (1948), with its amendments and the one-off acts.
 * The japanese-holidays package reads the device's zone, and moves holidays by a day in eight
 * zones (Seoul and Baghdad among them), so it only checks these rules in the tests.
 */
import { JAPANESE_SKY } from '../calendar/adapter';
import { dayNumberOf, weekdayOf } from '../calendar/dates';
import { type SolarTerm, termNumberOf } from '../calendar/terms';
import type { Entry, RegionDescriptor, RegionYear } from './region';
import { entriesOf, MONDAY, namesOf, nth, on, type Rule, SUNDAY, type When } from './rules';

/** The last year in the Cabinet Office's list, and that list's date. */
const ANNOUNCED = { until: 2027, revised: '2026-02-02' };

const SUBSTITUTES_BEGIN = dayNumberOf(1973, 4, 12);
const CITIZENS_HOLIDAYS_BEGIN = dayNumberOf(1985, 12, 27);

function equinox(name: SolarTerm): When {
  return (year) => [JAPANESE_SKY.qiDay(termNumberOf(year, name))];
}

const JAPAN_HOLIDAYS = [
  ['元日', on(1, 1), 1949],
  ['成人の日', on(1, 15), 1949, 1999],
  ['成人の日', nth(2, MONDAY, 1), 2000],
  ['建国記念の日', on(2, 11), 1967],
  ['天皇誕生日', on(4, 29), 1949, 1988],
  ['天皇誕生日', on(12, 23), 1989, 2018],
  ['天皇誕生日', on(2, 23), 2020],
  ['春分の日', equinox('春分'), 1949],
  ['昭和の日', on(4, 29), 2007],
  ['憲法記念日', on(5, 3), 1949],
  ['みどりの日', on(4, 29), 1989, 2006],
  ['みどりの日', on(5, 4), 2007],
  ['こどもの日', on(5, 5), 1949],
  ['海の日', on(7, 20), 1996, 2002],
  ['海の日', nth(3, MONDAY, 7), 2003, 2019],
  ['海の日', nth(3, MONDAY, 7), 2022],
  ['山の日', on(8, 11), 2016, 2019],
  ['山の日', on(8, 11), 2022],
  ['敬老の日', on(9, 15), 1966, 2002],
  ['敬老の日', nth(3, MONDAY, 9), 2003],
  ['秋分の日', equinox('秋分'), 1948],
  ['体育の日', on(10, 10), 1966, 1999],
  ['体育の日', nth(2, MONDAY, 10), 2000, 2019],
  ['スポーツの日', nth(2, MONDAY, 10), 2022],
  ['文化の日', on(11, 3), 1948],
  ['勤労感謝の日', on(11, 23), 1948],
  // Moved for the Tokyo Olympics.
  ['海の日', on(7, 23), 2020, 2020],
  ['スポーツの日', on(7, 24), 2020, 2020],
  ['山の日', on(8, 10), 2020, 2020],
  ['海の日', on(7, 22), 2021, 2021],
  ['スポーツの日', on(7, 23), 2021, 2021],
  ['山の日', on(8, 8), 2021, 2021],
  // Imperial ceremonies.
  ['結婚の儀', on(4, 10), 1959, 1959],
  ['大喪の礼', on(2, 24), 1989, 1989],
  ['即位礼正殿の儀', on(11, 12), 1990, 1990],
  ['結婚の儀', on(6, 9), 1993, 1993],
  ['天皇の即位の日', on(5, 1), 2019, 2019],
  ['即位礼正殿の儀', on(10, 22), 2019, 2019],
] as const satisfies readonly Rule[];

const JAPAN_EXTRA_DAYS = { substitute: '振替休日', bridge: '国民の休日' } as const;

/** A Sunday's holiday gives the next day that is not a holiday. */
function substitutes(holidays: ReadonlySet<number>): number[] {
  return [...holidays]
    .filter((day) => day >= SUBSTITUTES_BEGIN && weekdayOf(day) === SUNDAY)
    .map((sunday) => {
      let day = sunday;
      while (holidays.has(day)) day += 1;
      return day;
    });
}

/** A lone day between two holidays is off too, unless it is a Sunday or a substitute. */
function citizensHolidays(holidays: ReadonlySet<number>, taken: readonly number[]): number[] {
  return [...holidays]
    .map((day) => day + 1)
    .filter((day) => day >= CITIZENS_HOLIDAYS_BEGIN && !holidays.has(day) && holidays.has(day + 1))
    .filter((day) => weekdayOf(day) !== SUNDAY && !taken.includes(day));
}

function yearOf(year: number): RegionYear {
  const named = entriesOf(JAPAN_HOLIDAYS, year, 'holiday');
  const days = new Set(named.map(({ day }) => day));
  const moved = substitutes(days);
  const extra = (kind: keyof typeof JAPAN_EXTRA_DAYS, list: number[]): Entry[] =>
    list.map((day) => ({ day, name: JAPAN_EXTRA_DAYS[kind], kind }));

  return {
    entries: [
      ...named,
      ...extra('substitute', moved),
      ...extra('bridge', citizensHolidays(days, moved)),
    ],
    provisional: year > ANNOUNCED.until,
    revised: ANNOUNCED.revised,
  };
}

export const japan = {
  yearOf,
  names: [...namesOf(JAPAN_HOLIDAYS), ...Object.values(JAPAN_EXTRA_DAYS)],
  isOnByDefault: false,
  government: { country: 'JP', firstYear: 1948 },
  nameLanguage: 'ja',
} satisfies RegionDescriptor;
