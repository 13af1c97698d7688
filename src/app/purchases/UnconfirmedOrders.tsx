import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { useUnconfirmedOrders } from '@/state/purchases/hooks';
import { confirmOrders } from '@/state/purchases/purchases';

import { usePurchaseAction } from './usePurchaseAction';

/** Tells of purchases that are paid for but not yet granted, and sends them again. */
export function UnconfirmedOrders(): ReactElement {
  const { t } = useTranslation();
  const count = useUnconfirmedOrders().length;
  const { button, error } = usePurchaseAction(t('purchases.confirm'), confirmOrders);

  return (
    <>
      <Notice kind="error">{error}</Notice>
      {count > 0 && (
        <>
          <Notice>{t('purchases.unconfirmed', { count })}</Notice>
          <Button {...button} />
        </>
      )}
    </>
  );
}
