import { StyleSheet } from 'react-native';

import type { Palette } from './palette';
import { usePalette } from './PaletteProvider';

/** Gives a hook for styles that need colours. Each scheme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Palette, Styles>();

  function sheetFor(palette: Palette): Styles {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(usePalette());
  };
}
