import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

interface IMainDrawerSceneProps {
  isFocused: boolean;
  children: ReactElement;
}

/** A screen that is built ahead of its first visit gives way to touches meanwhile. */
export function MainDrawerScene({ isFocused, children }: IMainDrawerSceneProps): ReactNode {
  const isBuilt = useDeferredValue(true, isFocused);
  return (isBuilt || isFocused) && children;
}
