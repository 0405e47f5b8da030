import { findCheckIn, morningAfter, ONLINE_WINDOW_MS } from '@smart-mattress/domain';
import type { LocalDate, Routine } from '@smart-mattress/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMattress } from '@/hooks/useMattress';
import { useNightSync } from '@/hooks/useNightIndex';
import { useReachability } from '@/hooks/useReachability';
import { useSignedIn } from '@/hooks/useSignedIn';
import { nightIndexQuery } from '@/store/nightIndex';
import { usePreferences } from '@/store/preferences';

import { openCheckInSheet, useIsSheetOpen } from './checkInSheet';

export interface CheckInOffer {
  date: LocalDate;
  form: 'sheet' | 'card';
}

/** A sheet once, soon after getting up; after that a card, until it is answered or skipped. */
export function useCheckInOffer(routine: Routine): CheckInOffer | null {
  const { ownerId, linkedAt } = useMattress();
  const { dataUpdatedAt } = useDevice();
  const { isFetching } = useNightSync();
  // `useNightIndex` gives nothing while it makes sure that there are no nights, which would flicker.
  const nights = useQuery(nightIndexQuery(useSignedIn().nights)).data?.recent;
  const isOnline = useReachability() === 'online';
  const isForeground = useIsForeground();
  const isInView = useIsFocused() && isForeground;
  const doneDate = usePreferences(({ checkInDates }) => checkInDates[ownerId] ?? '');
  const sheetDate = usePreferences(({ checkInSheetDate }) => checkInSheetDate);
  const isSheetOpen = useIsSheetOpen();

  const due = findCheckIn(routine, Date.parse(linkedAt));
  const isUnrated = nights?.every(
    ({ nightOf, rating }) => rating === null || morningAfter(nightOf) !== due?.date,
  );
  const open = due && due.date > doneDate && isUnrated ? due : null;
  const dateToOpen = open?.isJustUp && open.date !== sheetDate ? open.date : null;

  useEffect(() => {
    // The cache may not know of a ringing alarm, or of a rating given on another phone.
    const isCurrent = !isOnline || (!isFetching && Date.now() - dataUpdatedAt < ONLINE_WINDOW_MS);
    if (dateToOpen && isInView && isCurrent) openCheckInSheet(dateToOpen);
  }, [dateToOpen, isInView, isOnline, isFetching, dataUpdatedAt]);

  if (!open || dateToOpen) return null;
  return { date: open.date, form: open.isJustUp && isSheetOpen && isInView ? 'sheet' : 'card' };
}
