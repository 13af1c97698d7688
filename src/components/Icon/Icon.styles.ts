import { StyleSheet } from 'react-native';

import { remembered } from '@/engine';
import { tokens } from '@/tokens';

export const iconAt = remembered(
  (fontSize: number) =>
    StyleSheet.create({
      icon: { fontFamily: tokens.iconFamily, fontSize, fontWeight: 'normal', userSelect: 'none' },
    }).icon,
);
