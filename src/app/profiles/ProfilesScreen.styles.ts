import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  groups: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: tokens.space.tight },
});
