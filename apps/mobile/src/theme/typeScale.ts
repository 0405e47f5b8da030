import type { TextStyle } from 'react-native';

const BOLD = { fontWeight: '700' } as const;

export const TYPE = {
  /** The one number that a screen is about. */
  display: { ...BOLD, fontSize: 48, lineHeight: 58 },
  /** The sentence that opens a screen; also an alarm's time. */
  headline: { ...BOLD, fontSize: 28, lineHeight: 36 },
  /** The value of a tile or a row. */
  figure: { ...BOLD, fontSize: 21, lineHeight: 28 },
  title: { ...BOLD, fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { ...BOLD, fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 20 },
  captionStrong: { ...BOLD, fontSize: 14, lineHeight: 20 },
  /** Chart axes only. */
  axis: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;
