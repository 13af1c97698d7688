import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid, useCellRoom } from './MonthGrid/MonthGrid';
import type { IsoDate } from '@/engine';

import { cellContent } from './cellContent';
import type { Month } from './months';
import { useMonth } from './useMonth';

export interface MonthPageProps extends Month {
  today: IsoDate;
  onPressDay: (date: IsoDate) => void;
}

export const MonthPage = memo(function MonthPage({
  today,
  onPressDay,
  ...month
}: MonthPageProps): ReactElement {
  const { t } = useTranslation();
  const { characters } = useCellRoom();
  const { grid, byDate } = useMonth(month);
  const cells = useMemo(
    () =>
      grid.map((day) => day && cellContent(t, day, byDate.get(day.date), { today, characters })),
    [t, grid, byDate, today, characters],
  );

  return <MonthGrid cells={cells} onPressDay={onPressDay} />;
});
