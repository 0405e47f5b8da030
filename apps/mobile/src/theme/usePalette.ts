import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}
