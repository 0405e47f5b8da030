import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children after the rest has been shown, in slices that a touch can interrupt. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
