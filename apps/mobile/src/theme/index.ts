export { BAND_TONES } from './bandTones';
export * from './metrics';
export { TONES, WASHES, type Palette, type Tone, type WashedTone } from './palette';
export { PaletteProvider, useIsDark, usePalette } from './PaletteProvider';
export { themedStyles } from './themedStyles';
export { AXIS_FONT, TYPE, type TextVariant } from './typeScale';
export { useAppFonts } from './useAppFonts';
export { useIsLargeText } from './useIsLargeText';
