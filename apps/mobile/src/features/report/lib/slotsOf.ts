import { toNight, type LocalDate } from '@smart-mattress/domain';

import type { RatedNight } from '@/storage/nightReader';

import { datesOf, type Period } from './periods';

/** That date's night, or an empty one. */
export function nightOn(date: LocalDate, nights: readonly RatedNight[]): RatedNight {
  return nights.find(({ nightOf }) => nightOf === date) ?? { ...toNight(date, []), rating: null };
}

/** A night for every date, so that a missing one keeps its place. */
export function slotsOf(period: Period, nights: readonly RatedNight[]): RatedNight[] {
  return datesOf(period).map((date) => nightOn(date, nights));
}
