import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  lane: { flex: 1, justifyContent: 'center' },
  track: { height: 10, borderRadius: tokens.radius.round, backgroundColor: tokens.color.field },
  bar: { height: '100%', borderRadius: tokens.radius.round },
  figures: { alignItems: 'flex-end' },
});
