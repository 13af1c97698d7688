import type { ReactElement } from 'react';

import { Field } from '../Field/Field';
import { Segmented } from '../Segmented/Segmented';
import { useTranslation } from '../translation';
import type { Profile } from '@/types/profile';

const GENDERS = ['M', 'F'] as const;

interface GenderFieldProps {
  value: Profile['gender'] | undefined;
  /** Says so if none is chosen. */
  isRequired: boolean;
  onChange: (gender: Profile['gender']) => void;
}

export function GenderField({ isRequired, ...choice }: GenderFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Field
      label={t('profile.gender')}
      error={isRequired && !choice.value ? t('profile.problem.gender') : undefined}
    >
      <Segmented
        label={t('profile.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
        {...choice}
      />
    </Field>
  );
}
