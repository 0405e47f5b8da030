import { RING_MS } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

/**
 * Null when no alarm is going, or when the mattress's last report is too old to trust. A failed
 * call does not clear it, so the Stop button stays on screen for another try.
 */
export function useAlarmState(): 'ringing' | 'snoozed' | null {
  const { online, lastSeenAt, ringing, snoozedUntil } = useMattress();
  const now = useNow();
  const mayRingAfter = (instant: string | null): boolean =>
    online && instant !== null && now < Date.parse(instant) + RING_MS;

  if (ringing && mayRingAfter(lastSeenAt)) return 'ringing';
  return mayRingAfter(snoozedUntil) ? 'snoozed' : null;
}
