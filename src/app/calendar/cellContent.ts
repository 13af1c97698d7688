import type { DayCellContent } from '@/components/DayCell/DayCell';
import {
  type GridDay,
  type Holiday,
  isDayOff,
  type IsoDate,
  isRedDay,
  type Observances,
} from '@/engine';
import { cellLunarText, cellTermText } from '@/i18n/calendar';
import { lunarMonthDayText, solarDateWithWeekday } from '@/i18n/dates';
import { holidayNames } from '@/i18n/holidays';
import type { Translate } from '@/i18n/instance';

interface Surroundings {
  today: IsoDate;
  /** How many Chinese characters fit across a cell. */
  characters: number;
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
  { date, day, isInMonth, isWeekend, lunar, term }: GridDay,
  observed: Observances | undefined,
  { today, characters }: Surroundings,
): DayCellContent {
  const rows = observed?.rows ?? [];
  const named = isInMonth && rows.find(({ kind, name }) => kind !== 'makeupWork' && name !== term);
  const spoken = [
    solarDateWithWeekday(t, date),
    date === today && t('calendar.today'),
    t('calendar.lunar', { date: lunarMonthDayText(t, lunar) }),
    term && t(`cycle.solarTerm.${term}`),
    ...rows.map((row) => spokenHoliday(t, row)),
  ];

  return {
    date,
    label: spoken.filter(Boolean).join(', '),
    day,
    caption: term ? cellTermText(t, term) : cellLunarText(t, lunar),
    isTerm: term !== null,
    festival: named ? festivalOf(t, named, characters) : undefined,
    marks: observed?.offIn.map((region) => t(`holidays.mark.${region}`)) ?? [],
    workTag: observed?.isMakeupWork ? t('holidays.work') : undefined,
    isRed: isRedDay(isWeekend, observed),
    isInMonth,
    isToday: date === today,
  };
}
