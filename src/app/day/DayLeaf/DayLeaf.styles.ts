import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  leaf: { paddingHorizontal: tokens.space.card, paddingBottom: tokens.space.gutter, gap: 2 },
  day: { lineHeight: 70 },
  pillars: {
    flexDirection: 'row',
    marginTop: tokens.space.gutter,
    paddingTop: tokens.space.gutter,
    borderTopWidth: 1,
    borderTopColor: tokens.paper.line,
  },
  pillar: { flex: 1, alignItems: 'center' },
});
