import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { restore } from '@/state/purchases/restore';

import { usePurchaseAction } from './usePurchaseAction';

export function RestorePurchases(): ReactElement {
  const { t } = useTranslation();
  const { button, result, error } = usePurchaseAction(t('purchases.restore.action'), restore);

  return (
    <>
      <Notice kind="error">{error}</Notice>
      <Button kind="outline" {...button} />
      {result && (
        <>
          <Notice>{result.adsRemoved && t('purchases.restore.ads')}</Notice>
          <Notice>
            {result.passes > 0 && t('purchases.restore.passes', { count: result.passes })}
          </Notice>
          <Notice>
            {!result.adsRemoved && result.passes === 0 && t('purchases.restore.nothing')}
          </Notice>
        </>
      )}
    </>
  );
}
