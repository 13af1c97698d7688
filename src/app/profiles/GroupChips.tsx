import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { useTranslation } from '@/components/translation';
import { groupName } from '@/i18n/profile';

interface GroupChipsProps<Group> {
  /** An empty word is no group, and undefined is every group. */
  groups: Group[];
  value: Group;
  onChange: (group: Group) => void;
}

export function GroupChips<Group extends string | undefined>({
  groups,
  value,
  onChange,
}: GroupChipsProps<Group>): ReactElement[] {
  const { t } = useTranslation();

  return groups.map((group, place) => (
    <Chip
      key={place}
      label={group ? groupName(t, group) : t(`profile.group.${group === '' ? 'none' : 'all'}`)}
      selected={group === value}
      onPress={() => onChange(group)}
    />
  ));
}
