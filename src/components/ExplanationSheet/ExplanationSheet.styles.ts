import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  reason: {
    gap: 2,
    padding: 12,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.field,
  },
});
