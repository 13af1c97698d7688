import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: tokens.color.page },
  tabBar: { borderTopWidth: 0, elevation: 0, paddingTop: 6, backgroundColor: tokens.color.tabBar },
});
