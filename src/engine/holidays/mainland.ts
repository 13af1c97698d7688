/** No rule gives the mainland's days off: the State Council announces them, a year at a time. */
import { toDayNumber } from '../calendar/dates';
import { NOTICES, RARE_NAMES } from './mainlandNotices';
import type { Entry, RegionDescriptor, RegionYear } from './region';
import { entriesOf, isInYear, lunar, namesOf, on, type Rule, term } from './rules';

const FIRST_OFFICIAL_YEAR = 2008;
const LAST_ANNOUNCED_YEAR = Math.max(...Object.keys(NOTICES).map(Number));

/** What a year shows until it is announced. */
const FESTIVALS = [
  ['元旦', on(1, 1)],
  ['春节', lunar(1, 1)],
  ['清明节', term('清明')],
  ['劳动节', on(5, 1)],
  ['端午节', lunar(5, 5)],
  ['中秋节', lunar(8, 15)],
  ['国庆节', on(10, 1)],
] as const satisfies readonly Rule[];

function entriesOfNotice(year: number): Entry[] {
  const dayOf = (monthDay: string): number =>
    toDayNumber(`${monthDay.startsWith('12') ? year - 1 : year}-${monthDay}`);

  return (NOTICES[year] ?? []).flatMap(([name, first, length, ...worked]): Entry[] => [
    ...Array.from({ length }, (_, count): Entry => ({
      day: dayOf(first) + count,
      name,
      kind: 'holiday',
    })),
    ...worked.map((monthDay): Entry => ({ day: dayOf(monthDay), name, kind: 'makeupWork' })),
  ]);
}

function yearOf(year: number): RegionYear {
  const provisional = year > LAST_ANNOUNCED_YEAR;
  const announced = [year, year + 1]
    .flatMap(entriesOfNotice)
    .filter(({ day }) => isInYear(day, year));
  return {
    entries: provisional ? entriesOf(FESTIVALS, year, 'festival') : announced,
    provisional,
    // The next year's notice can add to December. By convention, one counts as of 1 November.
    revised: `${Math.min(year, LAST_ANNOUNCED_YEAR - 1)}-11-01`,
  };
}

export const mainland = {
  yearOf,
  names: [...namesOf(FESTIVALS), ...Object.values(RARE_NAMES)],
  isOnByDefault: false,
  government: { country: 'CN', firstYear: FIRST_OFFICIAL_YEAR },
  commonNames: {
    春节: '春節',
    清明节: '清明節',
    劳动节: '勞動節',
    端午节: '端午節',
    中秋节: '中秋節',
    国庆节: '國慶日',
  },
} satisfies RegionDescriptor;
