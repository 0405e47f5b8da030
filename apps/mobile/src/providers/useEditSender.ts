import { useEffect } from 'react';

import { checkInEdits } from '@/features/checkIn/lib/checkInEdits';
import { scheduleEdits } from '@/features/schedules/lib/outbox/scheduleEdits';
import { useIsMember } from '@/hooks/useAccount';
import { useSignedIn } from '@/hooks/useSignedIn';
import type { QueuedEdit, QueueName } from '@/storage/outbox';
import { accountEdits } from '@/store/accountEdits';
import { correctionEdits } from '@/store/correctionEdits';
import { deviceEdits } from '@/store/deviceEdits';
import { useNetwork } from '@/store/network';
import { keepSendingEdits, type EditKind } from '@/store/sendEdits';

const EDIT_KINDS: Record<QueueName, EditKind<QueuedEdit>> = {
  scheduleEdits,
  deviceEdits,
  accountEdits,
  checkIns: checkInEdits,
  corrections: correctionEdits,
};

/** Sends the outbox. It goes on in the background, since a phone is often locked right after Save. */
export function useEditSender(): void {
  const signedIn = useSignedIn();
  const isMember = useIsMember();
  const reconnections = useNetwork((network) => network.reconnections);
  useEffect(() => {
    if (!isMember) return;
    const sending = new AbortController();
    for (const kind of Object.values(EDIT_KINDS)) {
      void keepSendingEdits(signedIn, kind, sending.signal);
    }
    return () => sending.abort();
  }, [signedIn, isMember, reconnections]);
}
