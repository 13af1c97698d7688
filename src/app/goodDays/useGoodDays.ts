import { useState } from 'react';

import {
  type Activity,
  EngineError,
  findGoodDays,
  fromDayNumber,
  type IsoDate,
  LAST_DATE,
  MOST_SEARCH_DAYS,
  toDayNumber,
} from '@/engine';
import { type DateDraft, draftOf, resolveDraft } from '@/rules/dateDraft';

export interface RangeEnd {
  value: DateDraft;
  onChange: (value: DateDraft) => void;
  error?: EngineError;
}

export interface GoodDays {
  from: RangeEnd;
  to: RangeEnd;
  /** Absent while the range has an error. */
  days?: IsoDate[];
  /** Moves on to the days after this range. Absent where the calendar ends. */
  searchOn?: () => void;
}

function daysAfter(date: IsoDate, days: number): IsoDate {
  return fromDayNumber(Math.min(toDayNumber(date) + days, toDayNumber(LAST_DATE)));
}

function search(
  activity: Activity,
  from?: IsoDate,
  to?: IsoDate,
): { days?: IsoDate[]; error?: EngineError } {
  try {
    return from && to ? { days: findGoodDays(activity, from, to) } : {};
  } catch (error) {
    if (error instanceof EngineError) return { error };
    throw error;
  }
}

/** A range and its good days. Until its end is chosen, it runs as far as a search can. */
export function useGoodDays(activity: Activity, today: IsoDate): GoodDays {
  const [from, setFrom] = useState(() => draftOf(today));
  const [chosenTo, setTo] = useState<DateDraft>();
  const first = resolveDraft(from);
  const to = chosenTo ?? (first.date ? draftOf(daysAfter(first.date, MOST_SEARCH_DAYS - 1)) : from);
  const last = chosenTo || first.date ? resolveDraft(to) : {};
  const { days, error } = search(activity, first.date, last.date);
  const next = last.date && last.date < LAST_DATE ? daysAfter(last.date, 1) : undefined;

  return {
    from: { value: from, onChange: setFrom, error: first.error },
    to: { value: to, onChange: setTo, error: last.error ?? error },
    days,
    searchOn:
      next === undefined
        ? undefined
        : () => {
            setFrom(draftOf(next));
            setTo(undefined);
          },
  };
}
