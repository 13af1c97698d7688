import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { shareBackup } from '@/state/backup';
import { useChange } from '@/state/database';

import { backupErrorText } from './backupErrorText';

export function ExportButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useChange(shareBackup);

  return (
    <>
      <Notice kind="error">{backupErrorText(t, error)}</Notice>
      <Notice kind="done">{isSuccess && t('backup.exported')}</Notice>
      <Button kind="outline" label={label} busy={isPending} onPress={() => mutate(new Date())} />
    </>
  );
}
