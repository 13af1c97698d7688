import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Screen } from '@/components/Screen/Screen';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { limits } from '@/config';
import { quotaOf } from '@/rules/quota';
import type { Product } from '@/services/billing';
import { useSession } from '@/state/session';
import { useEntitlements, usePass } from '@/state/purchases/hooks';
import type { ProductId } from '@/types/contract';

import type { PassOffer, RouteProps } from '../routes';
import { BuyButton } from './BuyButton';
import { PassBadge } from './PassBadge';
import { QuotaText } from './QuotaText';
import { RestorePurchases } from './RestorePurchases';
import { UnconfirmedOrders } from './UnconfirmedOrders';
import { useCarryOn } from './useCarryOn';

const TERMS = { days: limits.passDays, most: limits.followupsADay };

export function PaywallScreen({ route: { params: offer } }: RouteProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { billing } = useSession();
  const entitlements = useEntitlements();
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const product = (id: ProductId): Product | undefined =>
    products.data?.find((each) => each.id === id);

  return (
    <Screen title={t('purchases.title')}>
      <Card title={t('purchases.free')}>
        <QuotaText kind="profile" />
        <QuotaText kind="pairing" />
        <Notice>
          {offer?.wanted === 'text' &&
            t(
              quotaOf(entitlements, offer.target.kind).left > 0
                ? 'purchases.held'
                : 'purchases.usedUp',
            )}
        </Notice>
      </Card>
      <Notice kind="error">
        {products.data?.length === 0 && t('purchases.failure.unavailable')}
      </Notice>
      {products.isError && (
        <>
          <Notice kind="error">{t('purchases.failure.products')}</Notice>
          <Button label={t('common.retry')} onPress={() => void products.refetch()} />
        </>
      )}
      <Card title={t('purchases.pass.title', TERMS)}>
        {offer ? (
          <PassTerms offer={offer} product={product('pass30')} />
        ) : (
          <Text>{t('purchases.pass.where')}</Text>
        )}
      </Card>
      <Card title={t('purchases.ads.title')}>
        <Text>{t(entitlements.adsRemoved ? 'purchases.ads.removed' : 'purchases.ads.terms')}</Text>
        {!entitlements.adsRemoved && (
          <BuyButton
            kind={offer ? 'outline' : 'primary'}
            label={t('purchases.ads.buy')}
            product={product('removeAds')}
          />
        )}
      </Card>
      <UnconfirmedOrders />
      <RestorePurchases />
    </Screen>
  );
}

function PassTerms({
  offer,
  product,
}: {
  offer: PassOffer;
  product: Product | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { daysLeft } = usePass(offer.target.id);
  useCarryOn(offer);

  return (
    <>
      <Stack wrap>
        <Text tone="accentText">{t('purchases.pass.for', { name: offer.name })}</Text>
        <PassBadge targetId={offer.target.id} />
      </Stack>
      <Text>{t(`purchases.pass.terms.${offer.target.kind}`, TERMS)}</Text>
      <Notice>{t('purchases.pass.bound', TERMS)}</Notice>
      {/* A pass that arrives another way clears Retry, which would now buy a second one. */}
      <BuyButton key={daysLeft} label={t('purchases.pass.buy')} product={product} offer={offer} />
    </>
  );
}
