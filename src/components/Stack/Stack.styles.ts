import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const gaps = StyleSheet.create({
  tight: { gap: tokens.space.tight },
  gutter: { gap: tokens.space.gutter },
});

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
