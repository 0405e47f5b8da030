import { MAX_LEVEL, WAKE_WINDOWS_MIN } from '../schedule';
import { MINUTE_MS, SECOND_MS, type Instant } from '../time';

export const RING_MS = 5 * MINUTE_MS;
const REST_MS = 3 * MINUTE_MS;
/** How long an alarm keeps trying, counted from its start or from the end of a snooze. */
export const ALARM_TRIES_MS = 30 * MINUTE_MS;
export const MAX_LATE_MS = 30 * MINUTE_MS;
export const LONGEST_WAKE_WINDOW_MS = Math.max(...WAKE_WINDOWS_MIN) * MINUTE_MS;
export const DEFAULT_SNOOZE_MIN = 9;
export const STRENGTH_TRIAL_MS = 5 * SECOND_MS;

export interface AlarmProgress {
  phase: 'snoozed' | 'ringing' | 'resting' | 'over';
  /** When the phase ends. For `over`, when the alarm gave up. */
  until: Instant;
  /** The start of the next ring, or null when there is none. */
  ringsAgainAt: Instant | null;
}

function countEarlierRings(triesFrom: Instant, now: Instant): number {
  return Math.max(0, Math.floor((now - triesFrom) / (RING_MS + REST_MS)));
}

/** What an alarm that nobody answers is doing. `triesFrom` is its start, or the end of a snooze. */
export function alarmProgressAt(triesFrom: Instant, now: Instant): AlarmProgress {
  const givesUpAt = triesFrom + ALARM_TRIES_MS;
  if (now < triesFrom) return { phase: 'snoozed', until: triesFrom, ringsAgainAt: triesFrom };
  if (now >= givesUpAt) return { phase: 'over', until: givesUpAt, ringsAgainAt: null };

  const ringEndsAt = triesFrom + countEarlierRings(triesFrom, now) * (RING_MS + REST_MS) + RING_MS;
  const ringsAgainAt = ringEndsAt + REST_MS < givesUpAt ? ringEndsAt + REST_MS : null;
  return now < ringEndsAt
    ? { phase: 'ringing', until: ringEndsAt, ringsAgainAt }
    : { phase: 'resting', until: ringsAgainAt ?? givesUpAt, ringsAgainAt };
}

/** Each ring is one strength higher than the one before, up to the highest. */
export function alarmStrengthAt(level: number, triesFrom: Instant, now: Instant): number {
  return Math.min(MAX_LEVEL, level + countEarlierRings(triesFrom, now));
}
