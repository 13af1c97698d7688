import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip/Chip';
import { useTranslation } from '@/components/translation';
import { usePass } from '@/state/purchases/hooks';

/** Shown only while the target's pass is active. */
export function PassBadge({ targetId }: { targetId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { daysLeft } = usePass(targetId);
  return daysLeft ? (
    <Chip tone="good" label={t('purchases.pass.badge', { count: daysLeft })} />
  ) : null;
}
