import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field/Field';
import { Segmented } from '@/components/Segmented/Segmented';
import { TextBox } from '@/components/TextBox/TextBox';
import { limits } from '@/config';
import { countCharacters } from '@/types/text';

import type { FormProps } from './form';

const GENDERS = ['M', 'F'] as const;

export function PersonFields({ draft, problems, onChange }: FormProps): ReactElement {
  const { t } = useTranslation();
  const nameError =
    problems.name &&
    t(`profile.problem.name.${problems.name}`, {
      most: limits.nameCharacters,
      length: countCharacters(draft.name.trim()),
    });

  return (
    <>
      <Field label={t('profile.name')} error={nameError}>
        <TextBox
          label={t('profile.name')}
          value={draft.name}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
          onChangeText={(name) => onChange({ name })}
        />
      </Field>
      <Field label={t('profile.gender')} error={problems.gender && t('profile.problem.gender')}>
        <Segmented
          label={t('profile.gender')}
          options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
          value={draft.gender}
          onChange={(gender) => onChange({ gender })}
        />
      </Field>
    </>
  );
}
