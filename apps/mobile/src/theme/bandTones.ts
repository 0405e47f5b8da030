import type { Band } from '@smart-mattress/domain';

import type { WashedTone } from './palette';

export const BAND_TONES: Record<Band, WashedTone> = {
  veryGood: 'good',
  good: 'calm',
  fair: 'caution',
  short: 'caution',
  low: 'problem',
};
