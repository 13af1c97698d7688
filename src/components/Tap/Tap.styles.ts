import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  clipRipple: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
