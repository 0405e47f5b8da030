import { Appearance } from 'react-native';
import { create } from 'zustand';

import { DARK, LIGHT, type Palette } from './palette';

/** One listener for the whole app. `useColorScheme` would add one for each text. */
export const useIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}
