import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  section: { gap: tokens.space.tight },
  strip: { gap: tokens.space.tight, alignItems: 'flex-start', paddingBottom: tokens.space.tight },
  item: {
    overflow: 'hidden',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: tokens.radius.field,
    backgroundColor: tokens.color.page,
  },
  present: { borderColor: tokens.color.accent, paddingBottom: 0 },
  selected: { backgroundColor: tokens.color.selected },
  now: { marginTop: 4, backgroundColor: tokens.color.accent },
});
