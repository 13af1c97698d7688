import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { Notice } from '@/components/Notice/Notice';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { animalsText } from '@/i18n/almanac';
import type { PartyPerson } from '@/state/goodDays';

import { FilterChip } from './SearchCard/FilterChip';

interface MemberRowProps {
  person: PartyPerson;
  onMain: (isMain: boolean) => void;
  onRemove: () => void;
}

export function MemberRow({ person, onMain, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, years, isMain } = person;

  return (
    <>
      <Stack row gap="tight">
        <Stack fill gap="none">
          <Text>{name}</Text>
          <Text size="detail" tone="secondary">
            {animalsText(t, years)}
          </Text>
        </Stack>
        <FilterChip
          label={t('almanac.goodDays.party.main')}
          aria-label={t('almanac.goodDays.party.isMain', { name })}
          icon={isMain ? 'checkbox' : 'square-outline'}
          isOn={isMain}
          onPress={() => onMain(!isMain)}
        />
        <IconButton
          quiet
          icon="close"
          label={t('almanac.goodDays.party.remove', { name })}
          onPress={onRemove}
        />
      </Stack>
      <Notice>{years[1]?.by === 'otherSide' && t('almanac.taiSui.undecided')}</Notice>
    </>
  );
}
