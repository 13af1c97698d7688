import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { useIsCramped } from '@/components/Screen/pageWidth';
import { Stack } from '@/components/Stack/Stack';
import { birthSummary } from '@/i18n/profile';
import type { Profile } from '@/types/profile';

import { ProfileBadges } from '../readings/reading/ProfileBadges';

interface ProfileRowProps {
  profile: Profile;
  onOpen: () => void;
  onEdit: () => void;
}

export function ProfileRow({ profile, onOpen, onEdit }: ProfileRowProps): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();

  return (
    <Stack row gap="none">
      <Stack fill>
        <ListRow
          title={profile.name}
          detail={birthSummary(t, profile, isCramped ? '\n' : undefined)}
          end={false}
          onPress={onOpen}
        >
          <ProfileBadges profileId={profile.id} />
        </ListRow>
      </Stack>
      <IconButton
        quiet
        icon="create-outline"
        label={t('profile.editNamed', { name: profile.name })}
        onPress={onEdit}
      />
    </Stack>
  );
}
