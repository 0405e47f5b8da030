import type { LocalDate } from '@smart-mattress/domain';
import { create } from 'zustand';

import { usePreferences } from '@/store/preferences';

/** Whether the sheet of `checkInSheetDate` is still open. A restart closes it. */
export const useIsSheetOpen = create<boolean>(() => false);

export function openCheckInSheet(date: LocalDate): void {
  useIsSheetOpen.setState(true, true);
  usePreferences.setState({ checkInSheetDate: date });
}

export function closeCheckInSheet(): void {
  useIsSheetOpen.setState(false, true);
}
