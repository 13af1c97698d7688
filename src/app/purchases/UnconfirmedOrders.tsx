import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { useUnconfirmedOrders } from '@/state/purchases/hooks';
import { confirmOrders } from '@/state/purchases/purchases';
import type { Order } from '@/types/purchases';

import { usePurchaseAction } from './usePurchaseAction';

/** Tells of one target's purchases that are not yet granted, or of all. */
export function UnconfirmedOrders({ targetId }: { targetId?: string }): ReactElement | null {
  const orders = useUnconfirmedOrders().filter(
    ({ target }) => !targetId || target?.id === targetId,
  );
  return orders.length > 0 ? <OrderStatus orders={orders} /> : null;
}

/** Its Retry sends the receipts again, and never asks the store to sell. */
export function OrderStatus({ orders }: { orders: Order[] }): ReactElement {
  const { t } = useTranslation();
  const { button, error } = usePurchaseAction(t('common.retry'), confirmOrders);
  const count = orders.filter(({ receipt }) => receipt).length;
  const refusal = orders.find((order) => order.refusal)?.refusal;

  return (
    <>
      <Notice>{count < orders.length && t('purchases.pending')}</Notice>
      {count > 0 && (
        <>
          <Notice>{t('purchases.unconfirmed', { count })}</Notice>
          <Notice kind="error">{error ?? (refusal && t(`refusals.${refusal}`))}</Notice>
          <Button {...button} />
        </>
      )}
    </>
  );
}
