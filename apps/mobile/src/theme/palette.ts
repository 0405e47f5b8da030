export const LIGHT = {
  page: '#F8F4EC',
  card: '#FFFDF9',
  /** Card borders, dividers, grid lines and empty tracks. Too faint to mark a control. */
  hairline: '#E6DFD3',
  controlEdge: '#8C8278',
  ink: '#2B2622',
  softInk: '#665E57',
  accent: '#9C4A2C',
  accentWash: '#F3E1D7',
  inkOnAccent: '#FFFDF9',
  good: '#3F6B48',
  goodWash: '#DFECDB',
  calm: '#2D6472',
  calmWash: '#DDECEC',
  caution: '#7D5F12',
  cautionWash: '#F5EBD0',
  problem: '#A13F45',
  problemWash: '#F8E3E1',
  awake: '#B0742A',
  lightSleep: '#6F8FB0',
  deepSleep: '#35456F',
  veil: '#2B262273',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  page: '#1B1917',
  card: '#282421',
  hairline: '#3B3631',
  controlEdge: '#857C73',
  ink: '#F1EBE3',
  softInk: '#B0A89F',
  accent: '#E3A084',
  accentWash: '#43332B',
  inkOnAccent: '#241610',
  good: '#9CC4A1',
  goodWash: '#28382B',
  calm: '#8FC4CF',
  calmWash: '#23373B',
  caution: '#DDC07A',
  cautionWash: '#3A321E',
  problem: '#E59A9C',
  problemWash: '#42292A',
  awake: '#E0B068',
  lightSleep: '#8FB0D0',
  deepSleep: '#7480C8',
  veil: '#000000A6',
};

/** The palette entry behind each tone that text and icons can take. */
export const TONES = {
  ink: 'ink',
  soft: 'softInk',
  accent: 'accent',
  reversed: 'inkOnAccent',
  good: 'good',
  calm: 'calm',
  caution: 'caution',
  problem: 'problem',
} as const satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONES;

/** The tones that have a ground of their own, and its palette entry. */
export const WASHES = {
  good: 'goodWash',
  calm: 'calmWash',
  caution: 'cautionWash',
  problem: 'problemWash',
} as const satisfies Partial<Record<Tone, keyof Palette>>;

export type WashedTone = keyof typeof WASHES;
