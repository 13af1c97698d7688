import type { ReactElement } from 'react';

import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { quotaOf } from '@/rules/quota';
import { useEntitlements } from '@/state/purchases/hooks';
import type { Target } from '@/types/contract';

export function QuotaText({ kind }: Pick<Target, 'kind'>): ReactElement {
  const { t } = useTranslation();
  return <Text>{t(`purchases.quota.${kind}`, { ...quotaOf(useEntitlements(), kind) })}</Text>;
}
