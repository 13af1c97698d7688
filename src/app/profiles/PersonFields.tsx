import type { ReactElement } from 'react';

import { Field } from '@/components/Field/Field';
import { TextBox } from '@/components/TextBox/TextBox';
import { useTranslation } from '@/components/translation';
import { limits } from '@/config';
import { countCharacters } from '@/types/text';

import type { FormProps } from './form';
import { GenderField } from '@/components/GenderField/GenderField';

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
      <GenderField
        value={draft.gender}
        isRequired={problems.gender !== undefined}
        onChange={(gender) => onChange({ gender })}
      />
    </>
  );
}
