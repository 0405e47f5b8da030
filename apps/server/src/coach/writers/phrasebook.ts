import type { Locale } from '@smart-mattress/contract';

import type { Concern, Topic } from './observations';

/** The suggestion that answers each concern, in any language. */
export const REMEDIES = {
  noSleep: 'checkSensor',
  missing: 'keepSignal',
  short: 'makeRoom',
  shorter: 'makeRoom',
  lighter: 'deepen',
  shallow: 'deepen',
  slower: 'windDown',
  slow: 'windDown',
  restless: 'settle',
  awake: 'settle',
  lateBedtime: 'keepRhythm',
  falling: 'keepRhythm',
  feltTired: 'goGently',
  tiredLately: 'goGently',
} as const satisfies Record<Concern, string>;

/**
 * Each list has at least two wordings, taken in turn by date. `{n}` is the observation's figure,
 * `{time}` the same as a duration, and `{score}` and `{asleep}` are the night's.
 */
export interface Phrasebook {
  observations: Record<Topic, string[]>;
  suggestions: Record<(typeof REMEDIES)[Concern], string[]>;
  totals: string[];
  /** These two take the place of `totals` when the time asleep is itself a topic. */
  scoreAlone: string[];
  scoreDespiteLength: string[];
  encouragements: string[];
  /** Goes between sentences. */
  gap: string;
}

const UNITS: Record<Locale, { hours: string; minutes: string; gap: string }> = {
  en: { hours: ' h', minutes: ' min', gap: ' ' },
  ja: { hours: '時間', minutes: '分', gap: '' },
};

export function durationIn(locale: Locale, total: number): string {
  const units = UNITS[locale];
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && hours + units.hours, (minutes > 0 || hours === 0) && minutes + units.minutes]
    .filter(Boolean)
    .join(units.gap);
}
