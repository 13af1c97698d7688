import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const LONGEST_BAR = 42;

export const styles = StyleSheet.create({
  scoreBeside: { flexDirection: 'row', alignItems: 'center', gap: tokens.space.wide },
  scoreAbove: { alignItems: 'center' },
  heading: { justifyContent: 'space-between' },
  sign: { minWidth: 48, alignItems: 'flex-start' },
  spelledSign: { minWidth: 68, alignItems: 'center' },
  words: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: tokens.radius.round },
  points: { minWidth: 28, textAlign: 'right' },
  more: {
    minHeight: tokens.size.touch,
    justifyContent: 'center',
    marginVertical: -tokens.space.gutter,
  },
});
