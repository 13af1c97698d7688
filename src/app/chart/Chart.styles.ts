import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  view: { gap: tokens.space.gutter, paddingBottom: tokens.space.gutter },
  /** Chips are taller to the touch than to the eye, so the row gives that height back. */
  chips: { columnGap: 6, marginVertical: -4 },
  key: { justifyContent: 'space-between', paddingHorizontal: 4, marginTop: -8, marginBottom: -2 },
  shrink: { flexShrink: 1 },
  target: {
    minHeight: tokens.size.touch,
    minWidth: tokens.size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  /** What stands in a flush card under its heading. */
  inset: { paddingHorizontal: tokens.space.card, paddingBottom: tokens.space.gutter },
  pills: { columnGap: tokens.space.tight, flexShrink: 1 },
});
