import { useWindowDimensions } from 'react-native';

import { tokens } from '@/tokens';

/** The width between a page's gutters. */
export function usePageWidth(): number {
  return Math.min(useWindowDimensions().width, tokens.size.column) - 2 * tokens.space.gutter;
}

/** The width inside a card on that page. */
export function useCardWidth(): number {
  return usePageWidth() - 2 * tokens.space.card;
}
