import { StyleSheet } from 'react-native';

import { remembered } from '@/engine';
import { tokens } from '@/tokens';

export const typeAt = remembered((scale: number) =>
  StyleSheet.create({
    day: { fontSize: 18 * scale, lineHeight: 24 * scale, fontWeight: '700', letterSpacing: -0.5 },
    outsideDay: { fontSize: 14 * scale, lineHeight: 24 * scale },
    small: { fontSize: tokens.font.small * scale, lineHeight: 16 * scale, textAlign: 'center' },
  }),
);

export const wordsAt = remembered((width: number) =>
  StyleSheet.create({ words: { width, maxWidth: width, letterSpacing: -0.3 } }),
);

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
    insetBlock: 0,
    insetInline: -2,
    borderWidth: 2,
    borderColor: tokens.paper.ink,
    borderRadius: tokens.radius.field + 2,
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
    right: -2,
    width: 14,
    fontSize: tokens.font.small,
    lineHeight: 14,
    textAlign: 'center',
    borderRadius: 4,
    overflow: 'hidden',
    color: tokens.paper.ground,
    backgroundColor: tokens.paper.red,
  },
  secondMark: { top: 15 },
});
