import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest. Only for where the benchmark misses a target without it. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
