import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useMattress } from '@/hooks/useMattress';
import { useMember } from '@/hooks/useMember';
import { useNetwork } from '@/store/network';

import { keepSending } from './outbox/keepSending';
import { useScheduleList } from './useScheduleList';

/** Keeps the list cached and the outbox moving, whatever the screen. */
export function useScheduleSender(): void {
  const member = useMember();
  const { linkId } = useMattress();
  const isPhoneConnected = useNetwork((network) => network.isPhoneConnected);
  const isForeground = useIsForeground();
  useScheduleList();
  // Each change starts over, since a request left on an old network would hang. Sending goes on
  // in the background for as long as the system allows: a phone is often locked right after Save.
  useEffect(() => keepSending(member), [member, linkId, isPhoneConnected, isForeground]);
}
