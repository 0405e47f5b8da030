import type { DayPart } from '@smart-mattress/domain';

/** What Home leads with. `resting` is in bed outside the hours of sleep, as after the alarm. */
export type Focus = 'lastNight' | 'nextSleep' | 'inBed' | 'resting' | 'waking' | 'away';

interface Situation {
  dayPart: DayPart;
  isAway: boolean;
  isOccupied: boolean;
  /** An alarm is ringing, resting or snoozed. */
  isWaking: boolean;
}

export function chooseFocus({ dayPart, isAway, isOccupied, isWaking }: Situation): Focus {
  if (isWaking) return 'waking';
  // Whoever is in the bed then may not be the sleeper.
  if (isAway) return 'away';
  if (dayPart === 'beforeBed') return isOccupied ? 'inBed' : 'nextSleep';
  // Just after getting up, people sit on the bed to read their report.
  return isOccupied && dayPart === 'up' ? 'resting' : 'lastNight';
}
