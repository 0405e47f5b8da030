import { Platform, type TextStyle } from 'react-native';

/** Shipped in one weight, for headings and figures. Running text is in the system's font. */
export const HEADING_FAMILY = 'Noto Sans JP';

const HEADING = {
  fontFamily: Platform.select({ web: `"${HEADING_FAMILY}", sans-serif`, default: HEADING_FAMILY }),
  fontWeight: '700',
} as const;

export const TYPE = {
  /** The time on the ringing screen. */
  clock: { ...HEADING, fontSize: 88, lineHeight: 104 },
  /** The one number that a screen is about. */
  display: { ...HEADING, fontSize: 48, lineHeight: 58 },
  /** The sentence that opens a screen; also an alarm's time. */
  headline: { ...HEADING, fontSize: 28, lineHeight: 36 },
  /** The value of a tile or a row. */
  figure: { ...HEADING, fontSize: 21, lineHeight: 28 },
  section: { ...HEADING, fontSize: 17, lineHeight: 24 },
  sentence: { fontSize: 16, lineHeight: 24 },
  sentenceStrong: { fontWeight: '700', fontSize: 16, lineHeight: 24 },
  note: { fontSize: 14, lineHeight: 20 },
  noteStrong: { fontWeight: '700', fontSize: 14, lineHeight: 20 },
  /** Chart axes only. */
  axis: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

/** For text inside a chart. A browser would otherwise give SVG a font of its own. */
export const AXIS_FONT = {
  fontSize: TYPE.axis.fontSize,
  fontFamily: Platform.select({ web: '-apple-system, Roboto, Helvetica, Arial, sans-serif' }),
};
