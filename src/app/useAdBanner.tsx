import type { ReactElement } from 'react';

import { LocalAdBanner } from '@/components/AdBanner/AdBanner';
import { useEntitlements } from '@/state/store/hooks';

/** The banner for a screen's footer, or nothing once ads are removed. */
export function useAdBanner(): ReactElement | null {
  return useEntitlements().adsRemoved ? null : <LocalAdBanner />;
}
