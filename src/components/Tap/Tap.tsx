import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { tokens } from '@/tokens';

import type { TapProps } from '../primitives';
import { styles } from './Tap.styles';

export type { TapProps };

const RIPPLE = { color: tokens.color.pressed, foreground: true };

/** Anything that can be pressed. It ripples on Android and dims elsewhere. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      style={({ pressed }) => [
        Platform.OS === 'android' ? styles.clipRipple : pressed && styles.pressed,
        style,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
