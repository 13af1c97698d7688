import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dateParts, type IsoDate, type Observances, observancesByDate } from '@/engine';
import { holidayYearNotice } from '@/i18n/holidays';
import { useHolidays } from '@/state/holidays';

export interface Observed {
  byDate: ReadonlyMap<IsoDate, Observances>;
  /** What to say about `year` where its days off are provisional, or not listed. */
  notices: string[];
}

/** The holidays from one date to another, which lie in or beside `year`. */
export function useObservances(year: number, from: IsoDate, to = from): Observed {
  const { t } = useTranslation();
  const years = useHolidays(dateParts(from).year, dateParts(to).year);

  return useMemo(
    () => ({
      byDate: observancesByDate(
        years.flatMap(({ rows }) => rows.filter(({ date }) => date >= from && date <= to)),
      ),
      notices: years.flatMap((each) => (each.year === year && holidayYearNotice(t, each)) || []),
    }),
    [t, years, year, from, to],
  );
}
