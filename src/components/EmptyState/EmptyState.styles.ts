import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: tokens.space.gutter,
    padding: tokens.space.wide,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: tokens.space.gutter },
});
