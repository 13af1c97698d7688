import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog/Dialog';
import { useChange } from '@/state/database';
import { deleteProfile } from '@/state/profiles';
import type { Profile } from '@/types/profile';

import { errorText } from '../errorText';

interface DeleteProfileDialogProps {
  profile: Profile;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteProfileDialog({
  profile,
  onCancel,
  onDeleted,
}: DeleteProfileDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useChange((db) => deleteProfile(db, profile.id).then(onDeleted));

  return (
    <Dialog
      title={t('profile.remove.title', { name: profile.name })}
      body={t('profile.remove.body')}
      error={errorText(t, deletion.error)}
      confirm={{
        kind: 'danger',
        label: t('common.delete'),
        busy: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      onCancel={onCancel}
    />
  );
}
