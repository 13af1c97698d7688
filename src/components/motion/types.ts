/** How far a view is from its place, in points, and how faded, from 0 to 1. */
export interface Pose {
  x?: number;
  y?: number;
  fade?: number;
}

export interface Motion<Props> {
  /** For the `MovingView` that it moves. */
  props: Props;
  hold: (pose: Pose) => void;
  /** Eases the view back to its place, or puts it there if the system asks for reduced motion. */
  settle: () => void;
}
