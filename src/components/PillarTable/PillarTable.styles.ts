import { StyleSheet } from 'react-native';

import { remembered } from '@/engine';
import { tokens } from '@/tokens';

export const ITEM_HEIGHT = 28;

export const atLeast = remembered(
  (minHeight: number) => StyleSheet.create({ row: { minHeight } }).row,
);

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  column: { flex: 1 },
  dayColumn: { backgroundColor: tokens.color.highlight },
  ruled: { borderTopWidth: 1, borderTopColor: tokens.color.line },
  single: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: 3,
  },
  list: { paddingVertical: tokens.space.tight },
  label: { paddingLeft: 8, paddingVertical: 2, justifyContent: 'center' },
  listLabel: { paddingLeft: 8, paddingVertical: tokens.space.gutter },
  item: {
    minHeight: ITEM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    paddingHorizontal: 1,
  },
  captioned: { paddingBottom: tokens.space.tight },
  glyph: { alignItems: 'center' },
  underGlyph: { marginTop: -6 },
  sideNote: { position: 'absolute', left: '100%', bottom: 6, marginLeft: 2 },
});
