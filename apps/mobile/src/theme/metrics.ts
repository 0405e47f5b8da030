export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;

export const CORNER = { mark: 4, control: 14, card: 16, sheet: 24, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 48;

/** The one column stops growing here on tablets. */
export const COLUMN_WIDTH = 600;

export const FADE_MS = 180;

export const PRESSED = { opacity: 0.65 } as const;
export const DISABLED = { opacity: 0.45 } as const;
