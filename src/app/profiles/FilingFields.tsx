import type { ReactElement } from 'react';

import { Field } from '@/components/Field/Field';
import { Stack } from '@/components/Stack/Stack';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { Text } from '@/components/Text/Text';
import { TextBox } from '@/components/TextBox/TextBox';
import { useTranslation } from '@/components/translation';
import { limits } from '@/config';
import { groupName, groupOfName } from '@/i18n/profile';
import { groupsInUse } from '@/rules/profile';
import { useProfiles } from '@/state/profiles';
import { GROUPS } from '@/types/profile';
import { countCharacters } from '@/types/text';

import type { FormProps } from './form';
import { GroupChips } from './GroupChips';

/** What files a profile, and has no bearing on its chart. */
export function FilingFields({ draft, problems, onChange }: FormProps): ReactElement {
  const { t } = useTranslation();
  const groups = new Set(['', ...GROUPS, ...groupsInUse(useProfiles() ?? [])]);
  const { group = '', note = '', isOwn = false } = draft;
  const tooLong = (text: string, most: number): string =>
    t('profile.problem.tooLong', { most, length: countCharacters(text.trim()) });

  return (
    <>
      <SwitchRow
        label={t('profile.isOwn')}
        value={isOwn}
        onChange={(value) => onChange({ isOwn: value })}
      />
      <Field
        label={t('profile.group.label')}
        error={problems.group && tooLong(group, limits.groupCharacters)}
      >
        <Stack wrap gap="tight" role="radiogroup" aria-label={t('profile.group.label')}>
          <GroupChips
            groups={[...groups]}
            value={group}
            onChange={(value) => onChange({ group: value })}
          />
        </Stack>
        <TextBox
          label={t('profile.group.own')}
          placeholder={t('profile.group.own')}
          value={groupName(t, group)}
          onChangeText={(typed) => onChange({ group: groupOfName(t, typed) })}
        />
      </Field>
      <Field
        label={t('profile.note')}
        error={problems.note && tooLong(note, limits.noteCharacters)}
      >
        <TextBox
          label={t('profile.note')}
          multiline
          numberOfLines={3}
          value={note}
          onChangeText={(typed) => onChange({ note: typed })}
        />
        <Text size="small" tone="secondary">
          {t('profile.noteHint')}
        </Text>
      </Field>
    </>
  );
}
