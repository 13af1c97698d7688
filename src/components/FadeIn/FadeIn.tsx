import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { tokens } from '@/tokens';

export interface FadeInProps extends ViewProps {
  /** How far below its place it starts, in points. */
  rise?: number;
}

/** Fades its children in when it mounts, unless the system asks for reduced motion. */
export function FadeIn({ rise = 0, style, ...rest }: FadeInProps): ReactElement {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: tokens.motion.fade }));
  }, [shown]);
  const fading = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));

  return <Animated.View style={[style, fading]} {...rest} />;
}
