import { Appearance } from 'react-native';
import { create } from 'zustand';

import { DARK, LIGHT, type Palette } from './palette';

/** Every text asks, so the system is asked once for all, not by a listener in each. */
export const useIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}
