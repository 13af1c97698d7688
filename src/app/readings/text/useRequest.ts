import { useTranslation } from 'react-i18next';

import { languageOf } from '@/i18n/instance';
import type { Asking, Outcome } from '@/state/readings/exchange';
import { type Session, useSession } from '@/state/session';
import type { Target } from '@/types/target';

import { useAppNavigation } from '../../routes';

type Request = (session: Session, asking: Asking) => Promise<Outcome | undefined>;

/** Starts a request, and opens the Paywall if it needs a pass. Its job tells of any failure. */
export function useRequest(target: Target, wanted: 'text' | 'answer'): (request: Request) => void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();

  return (request) => {
    request(session, { target, language: languageOf(t) }).then(
      (outcome) => {
        if (outcome === 'needsPass' && navigation.isFocused())
          navigation.navigate('Paywall', { targetId: target.id, wanted });
      },
      () => undefined,
    );
  };
}
