import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const ACTION_WIDTH = 80;

export const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: tokens.space.gutter, paddingBottom: tokens.space.gutter },
  row: {
    borderRadius: tokens.radius.card,
    backgroundColor: tokens.color.surface,
    overflow: 'hidden',
    userSelect: 'none',
  },
  behind: { flex: 1, alignItems: 'flex-end', padding: 2 },
  action: {
    flex: 1,
    width: ACTION_WIDTH - tokens.space.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: tokens.radius.card,
    backgroundColor: tokens.color.error,
  },
});
