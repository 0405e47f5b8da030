import type { Locale } from '@smart-mattress/contract';

import type { Advice } from '../rules/chooseAdvice';
import type { Topic } from '../rules/outlineComment';

/**
 * Each list has at least two wordings, taken in turn by date. All of a topic's make the same claim,
 * and no more than its rule has checked. `{n}`, `{time}` and `{nap}` are its figures. Only advice
 * that a shift worker never gets may speak of the evening, the night or the morning.
 */
export interface Phrasebook {
  topics: Record<Topic, string[]>;
  advice: Record<Advice, string[]>;
  doctor: string[];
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
