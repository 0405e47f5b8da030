export * from './metrics';
export { TONES, type Palette, type Tone } from './palette';
export { themedStyles } from './themedStyles';
export { AXIS_FONT, TYPE, type TextVariant } from './typeScale';
export { useAppFonts } from './useAppFonts';
export { useIsLargeText } from './useIsLargeText';
export { useIsDark, usePalette } from './usePalette';
