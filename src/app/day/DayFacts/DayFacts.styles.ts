import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: 9 },
  fact: { minHeight: tokens.size.touch, paddingVertical: tokens.space.tight, paddingRight: 6 },
});
