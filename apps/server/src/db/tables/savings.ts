import type { LocalDate } from '@smart-mattress/domain';

export interface SavingsTables {
  wishes: { ownerId: string; id: string; name: string; points: number; fromDate: LocalDate };
  /** Marked afterwards. Unlike `awayRanges`, they never affected a schedule. */
  markedAwayRanges: { ownerId: string; fromDate: LocalDate; toDate: LocalDate };
}
