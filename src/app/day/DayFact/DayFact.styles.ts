import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fact: { minWidth: '30%', maxWidth: '100%', gap: 2, paddingRight: 8 },
});
