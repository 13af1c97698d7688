import { daysLater, type IsoDate, LAST_DATE, MOST_SEARCH_DAYS } from '@/engine';

export interface SearchRange {
  from: IsoDate;
  to: IsoDate;
}

/** So many days, counting both ends, or as many as the calendar has left. */
export function rangeFrom(from: IsoDate, days = MOST_SEARCH_DAYS): SearchRange {
  return { from, to: daysLater(from, days - 1) };
}

export function rangeAfter({ to }: SearchRange): SearchRange | undefined {
  return to < LAST_DATE ? rangeFrom(daysLater(to, 1)) : undefined;
}
