import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  bar: {
    minHeight: tokens.size.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: tokens.space.tight,
    paddingVertical: 4,
  },
  indented: { paddingLeft: tokens.space.card },
  words: {
    flex: 1,
    minHeight: tokens.size.touch,
    justifyContent: 'center',
    marginRight: tokens.space.tight,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: tokens.space.tight },
  title: { flexShrink: 1 },
});
