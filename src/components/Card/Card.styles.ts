import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  card: {
    backgroundColor: tokens.color.surface,
    borderRadius: tokens.radius.card,
    overflow: 'hidden',
  },
  padded: { padding: tokens.space.card, gap: tokens.space.gutter },
  flushTitle: {
    paddingHorizontal: tokens.space.card,
    paddingTop: tokens.space.card,
    paddingBottom: tokens.space.tight,
  },
});
