import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: tokens.space.card,
    paddingHorizontal: tokens.space.card,
    paddingVertical: tokens.space.gutter,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.field,
  },
});
