import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: {
    minHeight: tokens.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.gutter,
    paddingHorizontal: tokens.space.card,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { flexShrink: 1 },
});
