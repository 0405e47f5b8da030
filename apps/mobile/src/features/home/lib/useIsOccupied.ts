import { MINUTE_MS } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

/** A phone that has been offline or shut may still hold last night's report of the bed. */
const TRUSTED_FOR_MS = 10 * MINUTE_MS;

export function useIsOccupied(): boolean {
  const { occupied, lastSeenAt } = useMattress();
  const now = useNow();
  return occupied === true && lastSeenAt !== null && now - Date.parse(lastSeenAt) < TRUSTED_FOR_MS;
}
