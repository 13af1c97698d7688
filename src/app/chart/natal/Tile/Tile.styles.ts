import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: tokens.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.field,
  },
});
