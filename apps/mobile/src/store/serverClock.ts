import { SECOND_MS, type Instant } from '@smart-mattress/domain';

import { usePreferences } from './preferences';

/** The time by the server, which the mattress keeps too. The phone's own clock may be wrong. */
export function serverNow(): Instant {
  return Date.now() + usePreferences.getState().clockSkew;
}

export function setServerTime(serverTime: Instant): void {
  const drift = serverTime - serverNow();
  // Less than this is the answer's travel time, not worth a write.
  if (Math.abs(drift) > SECOND_MS / 2) {
    usePreferences.setState({ clockSkew: serverTime - Date.now() });
  }
}
