import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  view: { paddingHorizontal: tokens.space.card, paddingTop: tokens.space.tight },
  list: {
    flexGrow: 1,
    alignSelf: 'stretch',
    padding: tokens.space.gutter,
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.page,
  },
  elements: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  none: { alignSelf: 'center' },
});
