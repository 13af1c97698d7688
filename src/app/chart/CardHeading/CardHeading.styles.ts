import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  heading: {
    minHeight: tokens.size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: tokens.space.gutter,
    paddingHorizontal: tokens.space.card,
    paddingTop: tokens.space.card,
    paddingBottom: tokens.space.tight,
  },
  detail: { width: '100%' },
  title: { flexShrink: 1 },
});
