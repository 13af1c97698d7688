import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockField } from './ClockField/ClockField';
import { Field } from '@/components/Field/Field';
import { Segmented } from '@/components/Segmented/Segmented';
import { Select } from '@/components/Select/Select';
import { Text } from '@/components/Text/Text';
import { DOUBLE_HOUR_STARTS, doubleHourLabel, doubleHourSpan } from '@/i18n/profile';
import { TIME_KINDS } from '@/rules/profileDraft';

import type { FormProps } from './form';

export function TimeFields({ draft, problems, onChange }: FormProps): ReactElement {
  const { t } = useTranslation();
  const label = t('profile.birthTime');
  const doubleHours = DOUBLE_HOUR_STARTS.map((value) => ({
    value,
    label: doubleHourLabel(t, value),
    detail: doubleHourSpan(value),
  }));
  const picked = doubleHours.find(({ value }) => value === draft.doubleHour);

  return (
    <Field label={label} error={problems.time && t('profile.problem.time')}>
      <Segmented
        label={label}
        options={TIME_KINDS.map((value) => ({ value, label: t(`profile.timeKind.${value}`) }))}
        value={draft.timeKind}
        onChange={(timeKind) => onChange({ timeKind })}
      />
      {draft.timeKind === 'clock' && (
        <ClockField label={label} value={draft.clock} onChange={(clock) => onChange({ clock })} />
      )}
      {draft.timeKind === 'doubleHour' && (
        <Select
          label={t('profile.doubleHour')}
          chosen={picked && `${picked.label}  ${picked.detail}`}
          options={doubleHours}
          cellWidth={140}
          value={draft.doubleHour}
          onChange={(doubleHour) => onChange({ doubleHour })}
        />
      )}
      <Text size="small" tone="secondary">
        {t(`profile.timeHint.${draft.timeKind}`)}
      </Text>
    </Field>
  );
}
