import { useEffect, useRef } from 'react';

import { useHistory } from '@/hooks/useHistory';
import { useMattress } from '@/hooks/useMattress';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useNow } from '@/hooks/useNow';

/**
 * Keeps the history true in the cases that the change feed does not announce: the mattress goes
 * offline or comes back, a run falls due while it is offline, or older firmware ends one.
 */
export function useHistoryRefresh(): void {
  const { refetch } = useHistory();
  const { online, ringing, heaterOn } = useMattress();
  const now = useNow();
  const isForeground = useIsForeground();
  const situation = online ? `${ringing} ${heaterOn}` : String(now);
  const lastSituation = useRef(situation);
  useEffect(() => {
    if (isForeground && situation !== lastSituation.current) void refetch();
    lastSituation.current = situation;
  }, [refetch, situation, isForeground]);
}
