import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  run: { alignItems: 'center' },
});
