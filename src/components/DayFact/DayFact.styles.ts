import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fact: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', gap: 2 },
});
