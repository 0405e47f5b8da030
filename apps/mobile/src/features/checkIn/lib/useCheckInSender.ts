import type { CheckInRequest } from '@smart-mattress/contract';
import { useEffect } from 'react';

import { hasCode } from '@/api/ApiError';
import { postCheckIn } from '@/api/checkIns';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMember } from '@/hooks/useMember';
import { useQueue } from '@/hooks/useQueue';
import { useReachability } from '@/hooks/useReachability';

/** Sends queued ratings, oldest first. One that fails goes again when the app or network is back. */
export function useCheckInSender(): void {
  const { client, outbox } = useMember();
  const [next] = useQueue<CheckInRequest>('checkIns');
  const isOnline = useReachability() === 'online';
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!next || !isOnline || !isForeground) return;
    postCheckIn(client, next)
      .catch((error: unknown) => {
        // A rating that the server can never take must not hold up the later ones.
        if (!hasCode(error, 'invalid_request')) throw error;
      })
      .then(() => outbox.update('checkIns', (queue) => queue.filter((item) => item !== next)))
      .catch(() => undefined);
  }, [client, outbox, next, isOnline, isForeground]);
}
