import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: tokens.color.field,
  },
  tight: { gap: 1, paddingHorizontal: 3 },
  stacked: {
    width: '98%',
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 2,
    paddingTop: 5,
    borderRadius: tokens.radius.field,
  },
  label: { flexShrink: 1 },
});
