import { useEffect } from 'react';

import { useIsMember } from '@/hooks/useAccount';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useNetwork } from '@/store/network';
import { keepSendingEdits } from '@/store/sendEdits';

import { EDIT_KINDS } from './editKinds';

/** Sends the outbox. It goes on in the background, since a phone is often locked right after Save. */
export function useEditSender(): void {
  const signedIn = useSignedIn();
  const isMember = useIsMember();
  const reconnectedAt = useNetwork((network) => network.reconnectedAt);
  useEffect(() => {
    if (!isMember) return;
    const sending = new AbortController();
    for (const kind of Object.values(EDIT_KINDS)) {
      void keepSendingEdits(signedIn, kind, sending.signal);
    }
    return () => sending.abort();
  }, [signedIn, isMember, reconnectedAt]);
}
