import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  box: {
    minHeight: 46,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: tokens.space.gutter,
    borderRadius: tokens.radius.field,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
    backgroundColor: tokens.color.field,
    color: tokens.color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderBottomColor: tokens.color.accent },
});
