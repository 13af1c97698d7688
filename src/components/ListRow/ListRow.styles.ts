import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: tokens.space.card,
    paddingVertical: tokens.space.gutter,
  },
  words: { flex: 1, gap: 2 },
});
