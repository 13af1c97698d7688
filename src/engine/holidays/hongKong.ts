/** Hong Kong's General Holidays Ordinance (Cap. 149), as it has stood since 2012. */
import { dayNumberOf, weekdayOf } from '../calendar/dates';
import type { Entry, RegionDescriptor } from './region';
import { easter, entriesOf, lunar, namesOf, on, type Rule, SUNDAY, term } from './rules';

const FIRST_OFFICIAL_YEAR = 2012;

/** The last year gazetted. By convention, a list counts as of 30 June of the year before. */
const ANNOUNCED = { until: 2027, revised: '2026-06-30' };

function firstWeekdayAfterChristmas(year: number): number[] {
  const day = dayNumberOf(year, 12, 26);
  return [weekdayOf(day) === SUNDAY ? day + 1 : day];
}

/** Of two on one day, the earlier one here keeps it. */
const HOLIDAYS = [
  ['一月一日', on(1, 1)],
  ['農曆年初一', lunar(1, 1)],
  ['農曆年初二', lunar(1, 2)],
  ['農曆年初三', lunar(1, 3)],
  ['耶穌受難節', easter(-2)],
  ['耶穌受難節翌日', easter(-1)],
  ['清明節', term('清明')],
  ['復活節星期一', easter(1)],
  ['勞動節', on(5, 1)],
  ['佛誕', lunar(4, 8)],
  ['端午節', lunar(5, 5)],
  ['香港特別行政區成立紀念日', on(7, 1)],
  ['中國人民抗日戰爭勝利七十周年紀念日', on(9, 3), 2015, 2015],
  ['中秋節翌日', lunar(8, 16)],
  ['國慶日', on(10, 1)],
  ['重陽節', lunar(9, 9)],
  ['聖誕節', on(12, 25)],
  ['聖誕節後第一個周日', firstWeekdayAfterChristmas],
] as const satisfies readonly Rule[];

/** A moved day is named for the holiday that it follows. */
const DAYS_AFTER = [
  ['一月一日', '一月一日翌日'],
  ['農曆年初三', '農曆年初四'],
  ['清明節', '清明節翌日'],
  ['復活節星期一', '復活節星期一翌日'],
  ['勞動節', '勞動節翌日'],
  ['佛誕', '佛誕翌日'],
  ['端午節', '端午節翌日'],
  ['香港特別行政區成立紀念日', '香港特別行政區成立紀念日翌日'],
  ['中秋節翌日', '中秋節後第二日'],
  ['國慶日', '國慶日翌日'],
  ['重陽節', '重陽節翌日'],
  ['聖誕節後第一個周日', '聖誕節後第二個周日'],
] as const;

/** For a moved day that follows another, which no gazetted year has had. */
const UNNAMED = '補假';

const nameAfter = new Map<string | undefined, string>(DAYS_AFTER);

/** A holiday on a Sunday, or on another holiday, moves to the next day that is neither. */
function withMoves(placed: readonly Entry[]): Entry[] {
  const kept = new Map<number, Entry>();
  const isFree = (day: number): boolean => weekdayOf(day) !== SUNDAY && !kept.has(day);
  const placedOn = new Map(placed.map(({ day, name }) => [day, name]));
  const give = (day: number): unknown =>
    kept.set(day, {
      day,
      name: nameAfter.get(placedOn.get(day - 1)) ?? UNNAMED,
      kind: 'substitute',
    });

  for (const entry of placed) if (isFree(entry.day)) kept.set(entry.day, entry);
  for (const entry of placed.filter((each) => kept.get(each.day) !== each)) {
    let day = entry.day;
    while (!isFree(day)) day += 1;
    give(day);
    // On Easter Sunday, 清明 takes the Monday, and it is Easter Monday that moves.
    if (entry.name === '清明節' && weekdayOf(entry.day) === SUNDAY) give(entry.day + 1);
  }
  return [...kept.values()];
}

export const hongKong = {
  yearOf: (year) => ({
    entries: year < FIRST_OFFICIAL_YEAR ? [] : withMoves(entriesOf(HOLIDAYS, year, 'holiday')),
    provisional: year > ANNOUNCED.until,
    revised: ANNOUNCED.revised,
  }),
  names: [...namesOf(HOLIDAYS), ...DAYS_AFTER.map(([, name]) => name), UNNAMED] as const,
  isOnByDefault: false,
  government: { country: 'HK', firstYear: FIRST_OFFICIAL_YEAR },
  commonNames: { 一月一日: '元旦', 農曆年初一: '春節', 農曆年初二: '春節', 農曆年初三: '春節' },
} satisfies RegionDescriptor;
