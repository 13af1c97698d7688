import { type ReactNode, useDeferredValue } from 'react';

/** For what stands low on a page: it is first drawn just after the rest has been shown. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
