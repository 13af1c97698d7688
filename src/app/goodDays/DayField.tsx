import type { ReactElement } from 'react';

import { Field } from '@/components/Field/Field';
import { SolarDateField } from '@/components/SolarDateField/SolarDateField';
import { useTranslation } from '@/components/translation';
import { dateParts, type EngineError } from '@/engine';
import { type DateDraft, resolveDraft } from '@/rules/dateDraft';
import { useToday } from '@/state/today';

import { errorText } from '../errorText';

interface DayFieldProps {
  label: string;
  value: DateDraft;
  onChange: (value: DateDraft) => void;
  /** What is wrong with a date that does exist. */
  error?: EngineError;
}

export function DayField({ error, ...field }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { year } = dateParts(useToday());

  return (
    <Field label={field.label} error={errorText(t, resolveDraft(field.value).error ?? error)}>
      <SolarDateField {...field} startYear={year} />
    </Field>
  );
}
