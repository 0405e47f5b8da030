import type { LocalDate } from '@smart-mattress/domain';
import { create } from 'zustand';

import { usePreferences } from '@/store/preferences';

export const useOpenCheckIn = create<{ ownerId: string; date: LocalDate } | null>(() => null);

export function openCheckIn(ownerId: string, date: LocalDate): void {
  useOpenCheckIn.setState({ ownerId, date }, true);
  usePreferences.setState(({ checkInDates }) => ({
    checkInDates: { ...checkInDates, [ownerId]: date },
  }));
}

export function closeCheckIn(): void {
  useOpenCheckIn.setState(null, true);
}
