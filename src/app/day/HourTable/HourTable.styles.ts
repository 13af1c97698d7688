import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.tight,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: tokens.color.line,
  },
  inLine: { flexDirection: 'row', alignItems: 'baseline', gap: tokens.space.gutter },
  luck: { flex: 1, justifyContent: 'flex-end' },
  stackedLuck: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  clock: { fontVariant: ['tabular-nums'] },
  spirit: { flexShrink: 1, textAlign: 'right' },
});
