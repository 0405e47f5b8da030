import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children a frame after the rest, so that a tap waits only for what is in view. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
