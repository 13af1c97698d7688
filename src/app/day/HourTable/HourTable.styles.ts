import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const SEAM = 2;

export const styles = StyleSheet.create({
  card: { paddingTop: tokens.space.tight, gap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SEAM, marginBottom: tokens.space.tight },
  hour: {
    paddingVertical: tokens.space.tight,
    paddingHorizontal: SEAM,
    borderWidth: SEAM,
    borderColor: tokens.color.surface,
    borderRadius: tokens.radius.field + SEAM,
    backgroundColor: tokens.color.page,
  },
  present: { borderColor: tokens.color.accent, backgroundColor: tokens.color.highlight },
});
