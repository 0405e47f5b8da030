/** Top to bottom: the zenith, the height of the lowest stars, and the glow behind the hills. */
type SkyGradient = readonly [zenith: string, low: string, glow: string];

/** From January to December. */
export const SKY_GRADIENTS: readonly SkyGradient[] = [
  ['#141B47', '#4B4583', '#F2A98A'],
  ['#151C48', '#54427F', '#E9A0B4'],
  ['#13224D', '#3C5388', '#F6C0A6'],
  ['#1D1A4B', '#64427F', '#F7B3C2'],
  ['#0F2547', '#2B5A78', '#A9E2C6'],
  ['#171D50', '#474A92', '#B9B4F0'],
  ['#0B2050', '#23568C', '#8FDCE0'],
  ['#161A4A', '#5C4078', '#FBA873'],
  ['#121C45', '#3F4C80', '#F4BFAE'],
  ['#1B1742', '#623F6C', '#FB9A78'],
  ['#1C163E', '#693B63', '#EE8F72'],
  ['#0E1C42', '#33527F', '#BBD8F0'],
];

/** A sky is a night in both schemes. */
export const SKY_COLORS = {
  star: '#FFF8E7',
  warmHalo: '#FFD489',
  coolHalo: '#BFD4FF',
  line: '#F6E3BC',
  ground: '#12132B',
  /** Text on `ground`. */
  ink: '#F6F0E4',
  softInk: '#B9B8D2',
  /** Laid over the sky in the dark scheme, so that it does not dazzle in bed. */
  dimming: '#0A0726',
} as const;
