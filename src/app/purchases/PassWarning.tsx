import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { useActivePasses, useUnconfirmedOrders } from '@/state/purchases/hooks';

/** Warns of the paid passes that deleting these targets would lose, or deleting everything. */
export function PassWarning({ targetIds }: { targetIds?: string[] }): ReactElement {
  const { t } = useTranslation();
  const paidFor = new Set([
    ...useActivePasses().map(({ targetId }) => targetId),
    ...useUnconfirmedOrders().flatMap(({ target }) => target?.id ?? []),
  ]);
  const count = targetIds?.filter((id) => paidFor.has(id)).length ?? paidFor.size;

  return <Notice kind="error">{count > 0 && t('purchases.pass.willBeLost', { count })}</Notice>;
}
