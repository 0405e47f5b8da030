import { RING_MS } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

/**
 * Null also when the last report is too old to be true. One failed call does not end it, so the
 * way to stop an alarm stays on screen for another try.
 */
export function useAlarmState(): 'ringing' | 'snoozed' | null {
  const { online, lastSeenAt, ringing, snoozedUntil } = useMattress();
  const now = useNow();
  const mayRingAfter = (instant: string | null): boolean =>
    online && instant !== null && now < Date.parse(instant) + RING_MS;

  if (ringing && mayRingAfter(lastSeenAt)) return 'ringing';
  return mayRingAfter(snoozedUntil) ? 'snoozed' : null;
}
