import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from '@/components/Dialog/Dialog';
import { useTranslation } from '@/components/translation';
import { type Database, useChange } from '@/state/database';

import { errorText } from './errorText';

interface DeleteDialogProps extends Omit<DialogProps, 'confirm' | 'error'> {
  remove: (db: Database) => Promise<void>;
  onDeleted: () => void;
}

/** Asks before deleting, and stays open with the error if the delete fails. */
export function DeleteDialog({ remove, onDeleted, ...dialog }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useChange((db) => remove(db).then(onDeleted));

  return (
    <Dialog
      {...dialog}
      error={errorText(t, deletion.error)}
      confirm={{
        kind: 'danger',
        label: t('common.delete'),
        busy: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
    />
  );
}
