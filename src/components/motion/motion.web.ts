/** A browser animates off the main thread by itself, so the web build leaves Reanimated out. */
import { type ComponentPropsWithRef, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { tokens } from '@/tokens';

import type { Motion, Pose } from './types';

export const MovingView = View;

function cssOf({ x = 0, y = 0, fade = 0 }: Pose): Keyframe {
  return { opacity: 1 - fade, transform: `translate(${x}px, ${y}px)` };
}

export function useMotion(start: Pose = {}): Motion<ComponentPropsWithRef<typeof View>> {
  const ref = useRef<View & HTMLElement>(null);
  const held = useRef(start);

  return useMemo(
    () => ({
      props: { ref },
      hold(pose) {
        held.current = pose;
        if (ref.current) Object.assign(ref.current.style, cssOf(pose));
      },
      settle() {
        if (!ref.current) return;
        Object.assign(ref.current.style, { opacity: '', transform: '' });
        if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
        const timing = { duration: tokens.motion.fade, easing: 'ease-out' };
        ref.current.animate([cssOf(held.current), cssOf({})], timing);
      },
    }),
    [],
  );
}
