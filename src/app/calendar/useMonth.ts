import { useMemo } from 'react';

import { type GridDay, inCycle, monthGrid } from '@/engine';

import type { Month } from './months';
import { type Observed, useObservances } from './useObservances';

/** A month's whole weeks, and the holidays in them. */
export function useMonth({ year, month }: Month): Observed & { grid: readonly (GridDay | null)[] } {
  const grid = useMemo(() => monthGrid(year, month), [year, month]);
  const days = grid.filter((day) => day !== null);
  return { grid, ...useObservances(year, inCycle(days, 0).date, inCycle(days, -1).date) };
}
