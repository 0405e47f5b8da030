import { toInstant, type Instant } from '../time';
import { runsAhead } from './comparePlans';
import type { Occurrence } from './occurrences';
import { repeatOf, type Calendar, type IdentifiedSchedule, type Repeat } from './schedule';

/** No two zones are more than 26 hours apart. */
const LONGEST_SHIFT_DAYS = 2;

export interface ShiftedRun extends Occurrence {
  /** A weekly run is passed over or repeated. A one-off is postponed to the next such time. */
  fate: 'passedOver' | 'repeated' | 'postponed';
}

/** The runs that an accepted change of zone has moved across `now`. `schedules` are from before it. */
export function listShiftedRuns(
  schedules: readonly IdentifiedSchedule[],
  before: Calendar,
  after: Calendar,
  now: Instant,
): ShiftedRun[] {
  const listAheadOnlyIn = (calendar: Calendar, other: Calendar, repeat: Repeat): Occurrence[] =>
    runsAhead(
      { schedules: schedules.filter((schedule) => repeatOf(schedule) === repeat), calendar },
      now,
      LONGEST_SHIFT_DAYS,
    ).filter(({ landsOn, time }) => toInstant(other.utcOffsets, landsOn, time) <= now);
  const withFate = (runs: Occurrence[], fate: ShiftedRun['fate']): ShiftedRun[] =>
    runs.map((run) => ({ ...run, fate }));
  return [
    ...withFate(listAheadOnlyIn(before, after, 'weekly'), 'passedOver'),
    ...withFate(listAheadOnlyIn(before, after, 'once'), 'postponed'),
    ...withFate(listAheadOnlyIn(after, before, 'weekly'), 'repeated'),
  ];
}
