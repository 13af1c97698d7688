import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid, useCellRoom } from '@/components/MonthGrid/MonthGrid';
import { PagedPaper } from '@/components/PagedPaper/PagedPaper';
import { type Turn, useSwipe } from '@/components/PagedPaper/useSwipe';
import type { IsoDate } from '@/engine';
import { lunarSpanText } from '@/i18n/calendar';
import { weekdayName } from '@/i18n/dates';

import { cellContent } from './cellContent';
import { type Month, monthsLater } from './months';
import type { MonthInView } from './useMonth';

interface MonthPageProps {
  month: MonthInView;
  today: IsoDate;
  onShowMonth: (month: Month) => void;
  onOpenDay: (date: IsoDate) => void;
}

export function MonthPage({ month, today, onShowMonth, onOpenDay }: MonthPageProps): ReactElement {
  const { t } = useTranslation();
  const { characters } = useCellRoom();
  const turn = (label: string, to: Month | undefined): Turn => ({
    label,
    onTurn: to && (() => onShowMonth(to)),
  });
  const swipe = useSwipe(
    turn(t('calendar.previousMonth'), monthsLater(month, -1)),
    turn(t('calendar.nextMonth'), monthsLater(month, 1)),
  );
  const { grid, byDate, lunarDays } = month;

  return (
    <PagedPaper caption={lunarSpanText(t, lunarDays)} swipe={swipe}>
      <MonthGrid
        weekdays={Array.from({ length: 7 }, (_, weekday) => weekdayName(t, weekday))}
        cells={grid.map(
          (day) => day && cellContent(t, day, byDate.get(day.date), { today, characters }),
        )}
        onPressDay={(date) => swipe.isDragging() || onOpenDay(date)}
      />
    </PagedPaper>
  );
}
