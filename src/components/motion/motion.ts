import { type ComponentProps, useMemo } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { tokens } from '@/tokens';

import type { Motion, Pose } from './types';

export const MovingView = Animated.View;

export function useMotion(start: Pose = {}): Motion<ComponentProps<typeof MovingView>> {
  const held = useSharedValue(start);
  const share = useSharedValue(useReducedMotion() ? 0 : 1);
  const style = useAnimatedStyle(() => {
    const { x = 0, y = 0, fade = 0 } = held.get();
    return {
      opacity: 1 - fade * share.get(),
      transform: [{ translateX: x * share.get() }, { translateY: y * share.get() }],
    };
  });

  return useMemo(
    () => ({
      props: { style },
      hold(pose) {
        held.set(pose);
        share.set(1);
      },
      settle: () => share.set(withTiming(0, { duration: tokens.motion.fade })),
    }),
    [held, share, style],
  );
}
