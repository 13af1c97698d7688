import {
  FIRST_DATE,
  FIRST_YEAR,
  type IsoDate,
  LAST_DATE,
  LAST_YEAR,
  type LunarDate,
  monthGrid,
} from '@/engine';

export interface Month {
  year: number;
  month: number;
}

/** How many months after the start of year 0. */
export function monthNumber({ year, month }: Month): number {
  return year * 12 + month - 1;
}

/** The month so many later, or undefined past either end of the supported range. */
export function monthsLater(month: Month, count: number): Month | undefined {
  const number = monthNumber(month) + count;
  const later = { year: Math.floor(number / 12), month: (number % 12) + 1 };
  return later.year >= FIRST_YEAR && later.year <= LAST_YEAR ? later : undefined;
}

/** The lunar dates of the month's own days. */
export function lunarDaysOf({ year, month }: Month): LunarDate[] {
  return monthGrid(year, month).flatMap((day) => (day?.isInMonth ? [day.lunar] : []));
}

/** A device's clock may be set to any date. */
export function nearestSupported(date: IsoDate): IsoDate {
  if (date < FIRST_DATE) return FIRST_DATE;
  return date > LAST_DATE ? LAST_DATE : date;
}
