import { FIRST_DATE, FIRST_YEAR, type IsoDate, LAST_DATE, LAST_YEAR } from '@/engine';

export interface Month {
  year: number;
  month: number;
}

/** The month so many later, or undefined past either end of the supported range. */
export function monthsLater({ year, month }: Month, count: number): Month | undefined {
  const index = year * 12 + month - 1 + count;
  const later = { year: Math.floor(index / 12), month: (index % 12) + 1 };
  return later.year >= FIRST_YEAR && later.year <= LAST_YEAR ? later : undefined;
}

/** A device's clock may be set to any date. */
export function nearestSupported(date: IsoDate): IsoDate {
  if (date < FIRST_DATE) return FIRST_DATE;
  return date > LAST_DATE ? LAST_DATE : date;
}
