import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { restore } from '@/state/store/restore';

import { useStoreAction } from './useStoreAction';

export function RestorePurchases(): ReactElement {
  const { t } = useTranslation();
  const { button, result, error } = useStoreAction(t('store.restore.action'), restore);

  return (
    <>
      <Notice kind="error">{error}</Notice>
      <Button kind="outline" {...button} />
      {result && (
        <>
          <Notice>{result.adsRemoved && t('store.restore.ads')}</Notice>
          <Notice>
            {result.passes > 0 && t('store.restore.passes', { count: result.passes })}
          </Notice>
          <Notice>{!result.adsRemoved && result.passes === 0 && t('store.restore.nothing')}</Notice>
        </>
      )}
    </>
  );
}
