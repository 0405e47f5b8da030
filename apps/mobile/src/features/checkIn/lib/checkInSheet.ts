import type { LocalDate } from '@smart-mattress/domain';
import { create } from 'zustand';

import { usePreferences } from '@/store/preferences';
import { isAnySheetOpen } from '@/ui/BottomSheet';

/** Whether the sheet of `checkInSheetDate` is still open. A restart closes it. */
export const useIsSheetOpen = create<boolean>(() => false);

/** If a sheet was left open the night before, the check-in is only a card. */
export function openCheckInSheet(date: LocalDate): void {
  useIsSheetOpen.setState(!isAnySheetOpen(), true);
  usePreferences.setState({ checkInSheetDate: date });
}

export function closeCheckInSheet(): void {
  useIsSheetOpen.setState(false, true);
}
