import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  line: { height: 12, borderRadius: tokens.radius.round, backgroundColor: tokens.color.field },
});
