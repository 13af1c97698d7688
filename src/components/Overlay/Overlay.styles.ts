import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: tokens.color.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
});
