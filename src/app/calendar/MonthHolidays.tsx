import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { HolidayRow } from '@/components/HolidayRow/HolidayRow';
import type { Holiday, IsoDate } from '@/engine';
import { monthDayText } from '@/i18n/calendar';

interface MonthHolidaysProps {
  rows: readonly Holiday[];
  onOpenDay: (date: IsoDate) => void;
}

export function MonthHolidays({ rows, onOpenDay }: MonthHolidaysProps): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  return (
    <Card flush role="group" aria-label={t('calendar.holidaysOfMonth')}>
      {rows.map((row, place) => (
        <HolidayRow
          key={place}
          holiday={row}
          link={{ date: monthDayText(t, row.date), onPress: () => onOpenDay(row.date) }}
        />
      ))}
    </Card>
  );
}
