import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Dialog } from '@/components/Dialog/Dialog';
import { Notice } from '@/components/Notice/Notice';
import { deleteAllData } from '@/state/deleteAllData';
import { useSession } from '@/state/session';

import { errorText } from '../errorText';
import { PassWarning } from '../readings/store/PassWarning';

export function DeleteAllData(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const session = useSession();
  const deletion = useMutation({ mutationFn: () => deleteAllData(session) });
  const close = (): void => setIsAsking(false);

  return (
    <>
      <Notice>{deletion.isSuccess && t('settings.deleteAll.done')}</Notice>
      <Button
        kind="danger"
        label={t('settings.deleteAll.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t('settings.deleteAll.title')}
          body={t('settings.deleteAll.body')}
          error={errorText(t, deletion.error)}
          confirm={{
            kind: 'danger',
            label: t('common.delete'),
            busy: deletion.isPending,
            onPress: () => deletion.mutate(undefined, { onSuccess: close }),
          }}
          onCancel={close}
        >
          <PassWarning />
        </Dialog>
      )}
    </>
  );
}
