import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: tokens.space.tight,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.field,
  },
  text: { flexShrink: 1 },
});
