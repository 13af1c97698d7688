import type { ReactElement } from 'react';

import { LocalAdBanner } from './AdBanner/AdBanner';
import { useEntitlements } from '@/state/purchases/hooks';

/** The banner for a screen's footer, or nothing once ads are removed. */
export function useAdBanner(): ReactElement | null {
  return useEntitlements().adsRemoved ? null : <LocalAdBanner />;
}
