import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const { gutter, tight } = tokens.space;

export const styles = StyleSheet.create({
  /** The buttons' targets reach into the card's padding, so that the line is no taller for them. */
  actions: { marginVertical: -gutter, marginRight: -gutter, marginLeft: 'auto' },
  wording: {
    minHeight: tokens.size.touch,
    justifyContent: 'center',
    paddingHorizontal: tight,
    borderRadius: tokens.radius.field,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
