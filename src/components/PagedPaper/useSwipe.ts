import { useCallback } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { tokens } from '@/tokens';

/** A way to the page before or after. It has no `onTurn` at the end of the range. */
export interface Turn {
  label: string;
  onTurn: (() => void) | undefined;
}

export interface Swipe {
  previous: Turn;
  next: Turn;
  gesture: PanGesture;
  /** How far the page is drawn aside, in points. */
  offset: SharedValue<number>;
  /** A browser ends a drag with a click, which whatever lies on the page should ignore. */
  isDragging: () => boolean;
}

const STARTS_AFTER = 14;
const TURNS_AFTER = 50;
/** A flick counts for as far as it would go in this many seconds. */
const FLICK_SECONDS = 0.1;
const FOLLOWS_BY = 0.35;

export function useSwipe(previous: Turn, next: Turn): Swipe {
  const offset = useSharedValue(0);
  const dragging = useSharedValue(false);

  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onStart(() => dragging.set(true))
    .onUpdate(({ translationX }) => offset.set(translationX * FOLLOWS_BY))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const { onTurn } = reach > 0 ? previous : next;
      if (isComplete && onTurn && Math.abs(reach) > TURNS_AFTER) {
        onTurn();
        // The new page settles in from the side that it was pulled from.
        offset.set(-Math.sign(reach) * TURNS_AFTER * FOLLOWS_BY);
      }
      offset.set(withTiming(0, { duration: tokens.motion.fade }));
      setTimeout(() => dragging.set(false));
    });

  const isDragging = useCallback(() => dragging.get(), [dragging]);

  return { previous, next, gesture, offset, isDragging };
}
