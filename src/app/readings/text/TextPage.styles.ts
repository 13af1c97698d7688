import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const { gutter, tight } = tokens.space;

export const styles = StyleSheet.create({
  page: { marginHorizontal: -gutter },
  section: { gap: gutter, paddingHorizontal: gutter, paddingBottom: gutter },
  aboveJumps: { paddingBottom: 0 },
  jumps: { paddingHorizontal: gutter, paddingVertical: tight, backgroundColor: tokens.color.page },
});
