import { StyleSheet } from 'react-native';

import { tokens } from '@/tokens';

const MARK = 14;

export const styles = StyleSheet.create({
  track: {
    height: 7,
    marginVertical: 6,
    justifyContent: 'center',
    borderRadius: tokens.radius.round,
    backgroundColor: tokens.color.line,
  },
  balanced: { position: 'absolute', height: '100%', backgroundColor: tokens.color.secondary },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    marginLeft: -MARK / 2,
    borderRadius: tokens.radius.round,
    backgroundColor: tokens.color.accent,
  },
  bands: { flexDirection: 'row', justifyContent: 'space-between' },
});
