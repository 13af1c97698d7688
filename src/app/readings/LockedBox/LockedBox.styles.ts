import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.gutter,
    minHeight: tokens.size.touch,
    padding: tokens.space.gutter,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.field,
  },
  label: { flex: 1 },
});
