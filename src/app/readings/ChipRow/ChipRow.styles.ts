import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -tokens.space.gutter },
  chips: { gap: tokens.space.tight, paddingHorizontal: tokens.space.gutter },
});
