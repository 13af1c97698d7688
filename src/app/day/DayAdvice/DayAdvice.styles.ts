import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  seal: {
    alignSelf: 'flex-start',
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: tokens.radius.field,
    overflow: 'hidden',
  },
  suitable: { backgroundColor: tokens.color.good },
  avoid: { backgroundColor: tokens.color.caution },
  beside: { flex: 1 },
});
