import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  away: {
    position: 'absolute',
    top: 0,
    width: '100%',
    pointerEvents: 'none',
    // Only this also keeps a browser's keyboard out.
    ...Platform.select<object>({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
  },
});
