import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const STROKE = 8;

export const styles = StyleSheet.create({
  figure: { flexDirection: 'column-reverse', gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: tokens.space.tight },
  line: { width: 64, height: STROKE, flexDirection: 'row', gap: 12 },
  stroke: { flex: 1, borderRadius: 1, backgroundColor: tokens.color.text },
  dot: { width: STROKE, height: STROKE, borderRadius: tokens.radius.round },
  marked: { backgroundColor: tokens.color.accent },
});
