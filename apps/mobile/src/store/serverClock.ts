import { SECOND_MS, type Instant } from '@smart-mattress/domain';

import { usePreferences } from './preferences';

/** A difference smaller than this is an answer's travel time, and is left alone. */
export const CLOCK_TOLERANCE_MS = SECOND_MS / 2;

/** The time by the server, which the mattress keeps too. The phone's own clock may be wrong. */
export function serverNow(): Instant {
  return Date.now() + usePreferences.getState().clockSkew;
}

export function setServerTime(serverTime: Instant): void {
  const drift = serverTime - serverNow();
  if (Math.abs(drift) > CLOCK_TOLERANCE_MS) {
    usePreferences.setState({ clockSkew: serverTime - Date.now() });
  }
}
