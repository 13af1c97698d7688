import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: tokens.space.gutter, paddingBottom: tokens.space.gutter },
});
