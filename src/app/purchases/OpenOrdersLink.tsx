import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { useTranslation } from '@/components/translation';

import { useAppNavigation } from '../routes';

/** Leads from a tab to the purchases that are not yet granted. */
export function OpenOrdersLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      kind="outline"
      label={t('purchases.seeOrders')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
