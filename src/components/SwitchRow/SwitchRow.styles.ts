import { Platform, StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: tokens.space.gutter },
  words: { flex: 1, minHeight: tokens.size.touch, justifyContent: 'center' },
  toggle: Platform.select({ web: { width: 48, height: 24 }, default: {} }),
});
