import type { DayCellContent } from './DayCell/DayCell';
import {
  dateParts,
  dayNumberOf,
  type GridDay,
  type Holiday,
  isDayOff,
  type IsoDate,
  isRedDay,
  type Observances,
  remembered,
  weekdayOf,
} from '@/engine';
import { cellMonthText, cellTermText, weekdayInFull } from '@/i18n/calendar';
import { lunarDayName, lunarMonthName, monthName } from '@/i18n/dates';
import { holidayNames } from '@/i18n/holidays';
import type { Translate } from '@/i18n/instance';

interface Surroundings {
  today: IsoDate;
  /** How many Chinese characters fit across a cell. */
  characters: number;
}

/** The words that every month repeats. Translating them for each cell would slow a page's turn. */
const commonWords = remembered((t: Translate) => ({
  month: remembered((month: number) => monthName(t, month)),
  weekday: remembered((weekday: number) => weekdayInFull(t, weekday)),
  lunarDay: remembered((day: number) => lunarDayName(t, day)),
  spokenLunarDay: remembered((day: number) =>
    t('calendar.lunarDay', { day: lunarDayName(t, day) }),
  ),
  /** A leap month is negative. */
  spokenLunarMonth: remembered((month: number) =>
    t('calendar.lunar', { date: lunarMonthName(t, Math.abs(month), month < 0) }),
  ),
}));

function spokenDate(t: Translate, { date, lunar }: GridDay): string[] {
  const words = commonWords(t);
  const { year, month, day } = dateParts(date);
  return [
    t('cycle.solarDate', { year, month: words.month(month), day }),
    words.weekday(weekdayOf(dayNumberOf(year, month, day))),
    words.spokenLunarMonth(lunar.isLeapMonth ? -lunar.lunarMonth : lunar.lunarMonth),
    words.spokenLunarDay(lunar.lunarDay),
  ];
}

/** The term that begins, or else the lunar month that begins, or else the lunar day. */
function captionOf(t: Translate, { term, lunar }: GridDay): string {
  if (term) return cellTermText(t, term);
  if (lunar.lunarDay === 1) return cellMonthText(t, lunar.lunarMonth, lunar.isLeapMonth);
  return commonWords(t).lunarDay(lunar.lunarDay);
}

function spokenHoliday(t: Translate, row: Holiday): string {
  const label = t(`holidays.region.${row.region}`);
  return t('common.labelled', { label, value: holidayNames(t, row).full });
}

function festivalOf(t: Translate, row: Holiday, characters: number): DayCellContent['festival'] {
  const { full, short } = holidayNames(t, row);
  return { name: full.length <= characters ? full : short, isDayOff: isDayOff(row) };
}

/** What a day's cell shows and says. The days of other months name no festival. */
export function cellContent(
  t: Translate,
  gridDay: GridDay,
  observed: Observances | undefined,
  { today, characters }: Surroundings,
): DayCellContent {
  const { date, day, isInMonth, isWeekend, term } = gridDay;
  const rows = observed?.rows ?? [];
  const named = isInMonth && rows.find(({ kind, name }) => kind !== 'makeupWork' && name !== term);
  const spoken = [
    ...spokenDate(t, gridDay),
    date === today && t('calendar.today'),
    term && t(`cycle.solarTerm.${term}`),
    ...rows.map((row) => spokenHoliday(t, row)),
  ];

  return {
    date,
    label: spoken.filter(Boolean).join(', '),
    day,
    caption: captionOf(t, gridDay),
    isTerm: term !== null,
    festival: named ? festivalOf(t, named, characters) : undefined,
    marks: observed?.offIn.map((region) => t(`holidays.mark.${region}`)) ?? [],
    workTag: observed?.isMakeupWork ? t('holidays.work') : undefined,
    isRed: isRedDay(isWeekend, observed),
    isInMonth,
    isToday: date === today,
  };
}
