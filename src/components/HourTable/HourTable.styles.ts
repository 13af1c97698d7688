import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const half = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'baseline',
  columnGap: tokens.space.gutter,
} as const;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.tight,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: tokens.color.line,
  },
  when: half,
  luck: { ...half, justifyContent: 'flex-end' },
  clock: { fontVariant: ['tabular-nums'] },
  spirit: { flexShrink: 1, textAlign: 'right' },
});
