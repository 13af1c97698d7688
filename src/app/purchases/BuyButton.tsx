import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { Text } from '@/components/Text/Text';
import type { Product } from '@/services/billing';
import { createPairing } from '@/state/readings/pairings';
import { buy } from '@/state/purchases/purchases';

import type { PassOffer } from '../routes';
import { usePurchaseAction } from './usePurchaseAction';

interface BuyButtonProps extends Pick<ButtonProps, 'label' | 'kind'> {
  /** Missing where the store does not sell it. */
  product: Product | undefined;
  /** Without it, ad removal is bought. */
  offer?: PassOffer;
}

export function BuyButton({ label, kind, product, offer }: BuyButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { button, error } = usePurchaseAction(label, async (session) => {
    if (offer?.choice) await createPairing(session, offer.choice);
    return buy(session, offer?.target);
  });
  if (!product) return null;

  return (
    <>
      <Text bold>{product.price ?? t('purchases.demoPrice')}</Text>
      <Notice kind="error">{error}</Notice>
      <Button kind={kind} {...button} />
    </>
  );
}
