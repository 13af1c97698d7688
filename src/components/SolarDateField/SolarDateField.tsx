import type { ReactElement } from 'react';

import { solarDateText, withEra } from '@/i18n/dates';
import { emptyDraft, resolveDraft } from '@/rules/dateDraft';

import type { DateFieldProps } from '../DateLists/DateLists';
import { SystemPicker } from '../SystemPicker/SystemPicker';
import { useTranslation } from '../translation';
import { useEraYear } from '../YearSelect/era';

export function SolarDateField({
  label,
  value,
  onChange,
  startYear,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { year = startYear, month = 1, day = 1 } = value;
  const { date } = resolveDraft(value);
  const era = useEraYear()(year);
  const text = date && solarDateText(t, date);

  return (
    <SystemPicker
      mode="date"
      label={label}
      placeholder={t('common.date.chooseDate')}
      chosen={text && withEra(t, text, era)}
      value={new Date(Date.UTC(year, month - 1, day, 12))}
      onChange={(picked) =>
        onChange({
          ...emptyDraft(),
          year: picked.getUTCFullYear(),
          month: picked.getUTCMonth() + 1,
          day: picked.getUTCDate(),
        })
      }
    />
  );
}
