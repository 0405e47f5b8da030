import { checkInDate, ONLINE_WINDOW_MS, type LocalDate } from '@smart-mattress/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useReachability } from '@/hooks/useReachability';
import { usePreferences } from '@/store/preferences';

import { openCheckIn, useOpenCheckIn } from './openCheckIn';

/** The date being asked about. A day counts as offered once shown, answered or not. */
export function useCheckInOffer(): LocalDate | null {
  const { ownerId, linkedAt, utcOffsets, ringing, snoozedUntil } = useMattress();
  const { dataUpdatedAt } = useDevice();
  const isOnline = useReachability() === 'online';
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const lastOffered = usePreferences(({ checkInDates }) => checkInDates[ownerId] ?? '');
  const open = useOpenCheckIn();
  const date = checkInDate(useNow(), utcOffsets, Date.parse(linkedAt));
  const canShow = isForeground && isFocused && !ringing && snoozedUntil === null;

  useEffect(() => {
    // A cached "not ringing" may be hours old, so wait for the answer that is on its way.
    const knowsMattress = !isOnline || Date.now() - dataUpdatedAt < ONLINE_WINDOW_MS;
    if (canShow && knowsMattress && date !== null && date > lastOffered) openCheckIn(ownerId, date);
  }, [canShow, isOnline, dataUpdatedAt, date, lastOffered, ownerId]);

  return canShow && open?.ownerId === ownerId && open.date === date ? date : null;
}
