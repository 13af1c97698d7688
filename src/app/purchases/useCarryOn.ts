import { useEffect, useRef } from 'react';

import { useTranslation } from '@/components/translation';
import { languageOf } from '@/i18n/instance';
import { generate } from '@/state/readings/request';
import { useSession } from '@/state/session';
import { usePass } from '@/state/purchases/hooks';

import { type PassOffer, useAppNavigation } from '../routes';
import type { Offered } from './useOffered';

/** Once the pass is in hand, however it came, leaves the Paywall for what the user had wanted. */
export function useCarryOn({ target, draft }: Offered, wanted: PassOffer['wanted']): void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const isActive = Boolean(usePass(target.id).daysLeft);
  const hasLeft = useRef(false);

  useEffect(() => {
    if (!isActive || !wanted || hasLeft.current) return;
    hasLeft.current = true;
    // The next screen shows how it ends.
    if (wanted === 'text')
      generate(session, { target, language: languageOf(t) }).catch(() => undefined);
    if (draft) navigation.replace('PairingResult', { pairingId: target.id });
    else navigation.goBack();
  }, [isActive, wanted, draft, target, session, navigation, t]);
}
