import { type ReactElement, useLayoutEffect } from 'react';

import { MovingView, useMotion } from '../motion/motion';
import type { ViewProps } from '../primitives';

export interface FadeInProps extends ViewProps {
  /** How far below its place it starts, in points. */
  rise?: number;
}

/** Fades its children in when it mounts, unless the system asks for reduced motion. */
export function FadeIn({ rise = 0, style, ...rest }: FadeInProps): ReactElement {
  const { props, settle } = useMotion({ y: rise, fade: 1 });
  useLayoutEffect(() => settle(), [settle]);

  return <MovingView {...rest} {...props} style={[style, props.style]} />;
}
