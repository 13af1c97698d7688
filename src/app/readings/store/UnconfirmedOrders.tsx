import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { useUnconfirmedOrders } from '@/state/store/hooks';
import { confirmOrders } from '@/state/store/purchases';

import { useStoreAction } from './useStoreAction';

/** Tells of purchases that are paid for but not yet granted, and sends them again. */
export function UnconfirmedOrders(): ReactElement {
  const { t } = useTranslation();
  const count = useUnconfirmedOrders().length;
  const { button, error } = useStoreAction(t('store.confirm'), confirmOrders);

  return (
    <>
      <Notice kind="error">{error}</Notice>
      {count > 0 && (
        <>
          <Notice>{t('store.unconfirmed', { count })}</Notice>
          <Button {...button} />
        </>
      )}
    </>
  );
}
