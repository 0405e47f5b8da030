import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';

const IsDarkContext = createContext(Appearance.getColorScheme() === 'dark');

/** Follows the system once for the whole app. `useColorScheme` would add a listener for each text. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}
