import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: tokens.space.gutter },
  seal: { alignItems: 'center', paddingVertical: 2, borderRadius: tokens.radius.field },
  suitable: { backgroundColor: tokens.color.good },
  avoid: { backgroundColor: tokens.color.caution },
  clash: { backgroundColor: tokens.color.field },
  words: { flex: 1, alignSelf: 'center' },
});
