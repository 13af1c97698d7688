import type { ReactElement } from 'react';

import { LocalAdBanner } from '@/components/AdBanner/AdBanner';

export function AdSlot(): ReactElement | null {
  return <LocalAdBanner />;
}
