import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  head: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.gutter,
    paddingHorizontal: tokens.space.card,
    paddingVertical: tokens.space.gutter,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: tokens.space.gutter,
  },
  shrink: { flexShrink: 1 },
  body: { padding: tokens.space.card, paddingTop: 0, gap: tokens.space.gutter },
});
