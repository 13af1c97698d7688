import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: tokens.space.card,
    paddingRight: 2,
    paddingTop: 2,
  },
  title: { flex: 1 },
});
