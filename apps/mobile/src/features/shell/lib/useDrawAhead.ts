import type { DrawerContentComponentProps } from 'expo-router/drawer';
import { startTransition, useEffect, useEffectEvent, useReducer } from 'react';

/** The screens that take longest to build, in the order in which they are likely to be opened. */
const ROUTES = ['report', 'schedules', 'savings'];

/** Builds them out of sight soon after the start, so that a tap has only to show one. */
export function useDrawAhead(navigation: DrawerContentComponentProps['navigation']): void {
  const [count, countOne] = useReducer((done: number) => done + 1, 0);

  const draw = useEffectEvent((name: string) => {
    const { routes, index } = navigation.getState();
    // Preloading the open screen would drop the night that a link gave it.
    if (name !== routes[index]?.name) navigation.preload(name);
  });

  useEffect(() => {
    const name = ROUTES[count];
    if (name === undefined) return;
    draw(name);
    // A transition ends with the screen's own deferred render, so they are built one at a time.
    startTransition(countOne);
  }, [count]);
}
