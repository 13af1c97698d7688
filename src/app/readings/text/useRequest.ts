import { useTranslation } from 'react-i18next';

import { languageOf } from '@/i18n/instance';
import type { Asking, Outcome } from '@/state/readings/exchange';
import { type Session, useSession } from '@/state/session';

import { type PassOffer, useAppNavigation } from '../../routes';

type Request = (session: Session, asking: Asking) => Promise<Outcome | undefined>;

/** Starts a request, and opens the Paywall if it needs a pass. Its job tells of any failure. */
export function useRequest(offer: PassOffer): (request: Request) => void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();

  return (request) => {
    request(session, { target: offer.target, language: languageOf(t) }).then(
      (outcome) => {
        if (outcome === 'needsPass' && navigation.isFocused())
          navigation.navigate('Paywall', offer);
      },
      () => undefined,
    );
  };
}
