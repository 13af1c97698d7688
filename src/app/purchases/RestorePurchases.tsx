import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Notice/Notice';
import { useTranslation } from '@/components/translation';
import type { Translate } from '@/i18n/instance';
import { restore, type Restored } from '@/state/purchases/restore';

import { usePurchaseAction } from './usePurchaseAction';

function restoredText(t: Translate, { adsRemoved, passes, refused }: Restored): string {
  if (!adsRemoved && passes + refused === 0) return t('purchases.restore.nothing');
  return [
    adsRemoved && t('purchases.restore.ads'),
    passes > 0 && t('purchases.restore.passes', { count: passes }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The result takes the place that was just tapped, since what is below it may be off the screen. */
export function RestorePurchases({
  onRestored,
}: {
  onRestored?: (found: Restored) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { button, result, error } = usePurchaseAction(
    t('purchases.restore.action'),
    async (session) => {
      const found = await restore(session);
      if (found) onRestored?.(found);
      return found;
    },
  );
  const refusal = result?.refused
    ? t('purchases.restore.refused', { count: result.refused })
    : undefined;

  return (
    <>
      <Notice kind="error">{error ?? refusal}</Notice>
      <Notice kind="done">{result && restoredText(t, result)}</Notice>
      <Button kind="outline" {...button} />
    </>
  );
}
