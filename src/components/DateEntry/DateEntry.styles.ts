import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  leap: { rowGap: 0, marginVertical: -tokens.space.tight },
  converted: { padding: 12, borderRadius: tokens.radius.field, backgroundColor: tokens.color.page },
});
