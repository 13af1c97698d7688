import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { HolidayRow } from './HolidayRow/HolidayRow';
import type { Holiday } from '@/engine';
import { shortDateText } from '@/i18n/dates';

import { useAppNavigation } from '../routes';

export const MonthHolidays = memo(function MonthHolidays({
  rows,
}: {
  rows: readonly Holiday[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (rows.length === 0) return null;

  return (
    <Card flush role="group" aria-label={t('calendar.holidaysOfMonth')}>
      {rows.map((row, place) => (
        <HolidayRow
          key={place}
          holiday={row}
          link={{
            date: shortDateText(t, row.date),
            onPress: () => navigation.navigate('DayDetail', { date: row.date }),
          }}
        />
      ))}
    </Card>
  );
});
