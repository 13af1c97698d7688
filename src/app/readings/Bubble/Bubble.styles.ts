import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: tokens.space.card,
    paddingVertical: tokens.space.gutter,
    borderRadius: tokens.radius.card,
    backgroundColor: tokens.color.selected,
  },
});
