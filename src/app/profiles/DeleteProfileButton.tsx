import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { useTranslation } from '@/components/translation';
import type { Profile } from '@/types/profile';

import { useAppNavigation } from '../routes';
import { DeleteProfileDialog } from './DeleteProfileDialog';

export function DeleteProfileButton({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('profile.remove.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeleteProfileDialog
          profile={profile}
          onCancel={() => setIsAsking(false)}
          onDeleted={() => navigation.popToTop()}
        />
      )}
    </>
  );
}
