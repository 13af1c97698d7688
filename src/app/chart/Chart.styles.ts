import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  /** Chips are taller to the touch than to the eye, so the row gives that height back. */
  chips: { columnGap: 6, marginVertical: -4 },
  key: { justifyContent: 'space-between', paddingHorizontal: 4 },
  shrink: { flexShrink: 1 },
});
