import type { SessionSummary } from '@smart-mattress/contract';
import { mainSession, type LocalDate } from '@smart-mattress/domain';

import { datesOf, type Period } from './periods';

export interface Slot {
  date: LocalDate;
  /** The session that stands for the night, if it has any. */
  session: SessionSummary | undefined;
}

/** One for every date, so that a missing night keeps its place. */
export function slotsOf(period: Period, sessions: readonly SessionSummary[]): Slot[] {
  return datesOf(period).map((date) => ({
    date,
    session: mainSession(sessions.filter(({ nightOf }) => nightOf === date)),
  }));
}
