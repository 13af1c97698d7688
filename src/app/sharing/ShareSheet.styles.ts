import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  way: { flexGrow: 1, minWidth: '30%' },
  preview: {
    gap: tokens.space.gutter,
    padding: tokens.space.gutter,
    backgroundColor: tokens.color.page,
  },
});
