import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import { needsSlot, quotaOf } from '@/rules/quota';
import { useEntitlements, usePass } from '@/state/purchases/hooks';
import type { Target } from '@/types/contract';

/** What pressing Generate or Analyse uses up, and what it sends. */
export function CostNote(target: Target): ReactElement {
  const { t } = useTranslation();
  const entitlements = useEntitlements();
  const { hasPass } = usePass(target.id);
  const { left } = quotaOf(entitlements, target.kind);
  const cost = needsSlot(entitlements, target, hasPass) ? (left > 0 ? 'slot' : 'pass') : 'nothing';

  return (
    <>
      <Notice>{t(`purchases.cost.${cost}`)}</Notice>
      <Notice>{t(`reading.sent.${target.kind}`)}</Notice>
    </>
  );
}
