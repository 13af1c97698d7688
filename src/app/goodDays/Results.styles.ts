import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingLeft: tokens.space.tight },
});
