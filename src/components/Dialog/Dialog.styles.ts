import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: tokens.radius.card,
    backgroundColor: tokens.color.surface,
  },
  content: { padding: tokens.space.wide, gap: 12 },
});
