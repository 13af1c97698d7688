import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  button: {
    width: tokens.size.touch,
    height: tokens.size.touch,
    borderRadius: tokens.radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
