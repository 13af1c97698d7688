import { useMemo } from 'react';

import {
  type GridDay,
  type Holiday,
  inCycle,
  type IsoDate,
  type LunarDate,
  monthGrid,
  type Observances,
} from '@/engine';

import type { Month } from './months';
import { useObservances } from './useObservances';

export interface MonthInView extends Month {
  grid: readonly (GridDay | null)[];
  /** The lunar dates of the month's own days. */
  lunarDays: readonly LunarDate[];
  byDate: ReadonlyMap<IsoDate, Observances>;
  /** The month's own holidays. */
  listed: readonly Holiday[];
  notices: readonly string[];
}

export function useMonth({ year, month }: Month): MonthInView {
  const grid = useMemo(() => monthGrid(year, month), [year, month]);
  const days = grid.filter((day) => day !== null);
  const { byDate, notices } = useObservances(year, inCycle(days, 0).date, inCycle(days, -1).date);
  const listed = useMemo(
    () => grid.flatMap((day) => (day?.isInMonth && byDate.get(day.date)?.rows) || []),
    [grid, byDate],
  );
  const lunarDays = days.filter(({ isInMonth }) => isInMonth).map(({ lunar }) => lunar);

  return { year, month, grid, lunarDays, byDate, listed, notices };
}
