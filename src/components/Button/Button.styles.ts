import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  button: {
    minHeight: tokens.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: tokens.space.gutter,
    paddingHorizontal: tokens.space.card,
    paddingVertical: tokens.space.tight,
    borderRadius: tokens.radius.pill + 4,
  },
  label: { flexShrink: 1 },
  primary: { minHeight: 48, backgroundColor: tokens.color.accent },
  outline: { borderWidth: 1, borderColor: tokens.color.accent },
  plain: { backgroundColor: tokens.color.field },
  danger: { backgroundColor: tokens.color.field },
});
