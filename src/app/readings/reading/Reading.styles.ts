import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  /** A chip's target is taller than its pill, which is gap enough. */
  chips: { columnGap: tokens.space.tight, marginVertical: -tokens.space.tight },
  summary: { justifyContent: 'space-between' },
});
