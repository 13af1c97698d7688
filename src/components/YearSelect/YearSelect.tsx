import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_LUNAR_YEAR, FIRST_YEAR, LAST_YEAR } from '@/engine';
import { eraYear, yearName } from '@/i18n/dates';

import type { Option } from '../OptionSheet/OptionSheet';
import { numberOptions } from '../Select/numberOptions';
import { Select } from '../Select/Select';

export interface YearSelectProps {
  value: number | undefined;
  onChange: (year: number) => void;
  /** Where the list opens while no year is chosen. */
  startAt?: number;
  /** Adds lunar 1899, whose last month lies in 1900. */
  isLunar?: boolean;
}

const digitsOf = (text: string): string => text.normalize('NFKC').replace(/\D/g, '');

/** The years that hold the typed digits, after any whose 民國 number they are. */
function findYears(years: readonly Option<number>[], query: string): Option<number>[] {
  const digits = digitsOf(query);
  if (!digits) return [];
  const byEra = years.filter(({ detail = '' }) => digitsOf(detail) === digits).reverse();
  return [...new Set([...byEra, ...years.filter(({ label }) => label.includes(digits))])];
}

export function YearSelect({ value, onChange, startAt, isLunar }: YearSelectProps): ReactElement {
  const { t } = useTranslation();
  const firstYear = isLunar ? FIRST_LUNAR_YEAR : FIRST_YEAR;
  const years = useMemo(
    () =>
      numberOptions(firstYear, LAST_YEAR, String).map((year) => ({
        ...year,
        detail: eraYear(t, year.value),
      })),
    [t, firstYear],
  );

  return (
    <Select
      label={t('common.date.year')}
      chosen={value === undefined ? undefined : yearName(t, value)}
      options={years}
      cellWidth={66}
      search={{
        label: t('common.date.searchYear'),
        inputMode: 'numeric',
        find: (query) => findYears(years, query),
      }}
      value={value}
      startAt={startAt}
      onChange={onChange}
    />
  );
}
