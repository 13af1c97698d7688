import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 2,
    overflow: 'visible',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: tokens.paper.ink,
    borderRadius: tokens.radius.field + 2,
  },
  day: { letterSpacing: -0.5 },
  outside: { paddingTop: 3, paddingBottom: 2 },
  // A long word may lean into the next cell's margin rather than break.
  words: {
    alignSelf: 'stretch',
    maxWidth: 200,
    marginHorizontal: -3,
    marginTop: -1,
    letterSpacing: -0.3,
  },
  workTag: {
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
    color: tokens.paper.ground,
    backgroundColor: tokens.paper.ink,
  },
  mark: {
    position: 'absolute',
    top: 0,
    width: 14,
    lineHeight: 14,
    borderRadius: 4,
    overflow: 'hidden',
    color: tokens.paper.ground,
    backgroundColor: tokens.paper.red,
  },
  right: { right: -2 },
  left: { left: -2 },
});
