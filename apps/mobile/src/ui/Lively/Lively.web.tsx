// Reanimated and Gesture Handler are a quarter of the download, so a browser gets them after the
// first screen, and draws still stand-ins until then.
import { useEffect, type ComponentType, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

type Parts = typeof import('./parts');

const useParts = create<Parts | null>(() => null);

function fetchParts(): void {
  import('./parts').then(
    (parts) => useParts.setState((loaded) => loaded ?? parts, true),
    // The next part to be drawn tries again.
    () => undefined,
  );
}

function onceFetched<Props extends object>(
  name: keyof Parts,
  Still: ComponentType<Props>,
): ComponentType<Props> {
  return function Part(props) {
    useEffect(fetchParts, []);
    const Shown = (useParts()?.[name] ?? Still) as ComponentType<Props>;
    return <Shown {...props} />;
  };
}

const Unwrapped: ComponentType<PropsWithChildren> = ({ children }) => children;

export { Fragment as GestureRoot } from 'react';
export const Arc = onceFetched('Arc', Unwrapped);
export const Fade = onceFetched('Fade', View);
export const Pulse = onceFetched('Pulse', View);
export const Swipeable = onceFetched('Swipeable', Unwrapped);
export const TouchLayer = onceFetched('TouchLayer', Unwrapped);
