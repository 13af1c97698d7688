import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  away: {
    position: 'absolute',
    top: 0,
    width: '100%',
    // In a browser, the keyboard would still reach what is only transparent.
    ...Platform.select<object>({
      web: { visibility: 'hidden' },
      default: { opacity: 0, pointerEvents: 'none' },
    }),
  },
});
