import type { ReactElement } from 'react';

import { LocalAdBanner } from '@/components/AdBanner/AdBanner';
import { useEntitlements } from '@/state/store/hooks';

export function AdSlot(): ReactElement | null {
  return useEntitlements().adsRemoved ? null : <LocalAdBanner />;
}
