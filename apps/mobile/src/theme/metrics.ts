export const SPACE = {
  hair: 2,
  tight: 4,
  snug: 8,
  block: 12,
  roomy: 16,
  gutter: 20,
  wide: 24,
  vast: 32,
} as const;

export const CORNER = { mark: 4, control: 14, card: 16, sheet: 24, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 48;

/** The one column stops growing here on tablets. */
export const COLUMN_WIDTH = 600;

export const FADE_MS = 180;

export const PRESSED = { opacity: 0.65 } as const;
export const DISABLED = { opacity: 0.45 } as const;
