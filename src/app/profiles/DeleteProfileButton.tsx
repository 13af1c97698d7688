import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton/IconButton';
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
