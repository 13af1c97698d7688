import type { ReactElement } from 'react';

import { lunarDayName, lunarMonthName, monthName } from '@/i18n/dates';
import { type DateDraft, daysToOffer, withParts } from '@/rules/dateDraft';

import { numberOptions } from '../Select/numberOptions';
import { Select } from '../Select/Select';
import { Stack } from '../Stack/Stack';
import { useTranslation } from '../translation';
import { YearSelect } from '../YearSelect/YearSelect';

export interface DateFieldProps {
  /** Names the date for screen readers. */
  label: string;
  value: DateDraft;
  onChange: (value: DateDraft) => void;
  /** Where the picker opens while no year is chosen. */
  startYear: number;
}

interface DateListsProps extends DateFieldProps {
  /** The largest part to ask for, where a date repeats. */
  from?: 'year' | 'month' | 'day';
}

/** A solar or lunar date as three of the app's own lists. */
export function DateLists({
  label,
  value,
  onChange,
  startYear,
  from = 'year',
}: DateListsProps): ReactElement {
  const { t } = useTranslation();
  const isLunar = value.calendar === 'lunar';
  const monthLabel = (month: number): string => (isLunar ? lunarMonthName : monthName)(t, month);
  const dayLabel = (day: number): string =>
    isLunar ? lunarDayName(t, day) : t('common.date.dayOption', { day });

  return (
    <Stack wrap gap="tight" role="group" aria-label={label}>
      {from === 'year' && (
        <YearSelect
          value={value.year}
          startAt={startYear}
          isLunar={isLunar}
          onChange={(year) => onChange(withParts(value, { year }))}
        />
      )}
      {from !== 'day' && (
        <Select
          label={t('common.date.month')}
          options={numberOptions(1, 12, monthLabel)}
          cellWidth={95}
          value={value.month}
          onChange={(month) => onChange(withParts(value, { month }))}
        />
      )}
      <Select
        label={t('common.date.day')}
        chosen={value.day === undefined ? undefined : dayLabel(value.day)}
        options={numberOptions(1, daysToOffer(value), dayLabel)}
        cellWidth={66}
        value={value.day}
        onChange={(day) => onChange(withParts(value, { day }))}
      />
    </Stack>
  );
}
