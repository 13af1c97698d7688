import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, paddingHorizontal: 2 },
  text: { flex: 1 },
});
