import type { Instant, UtcOffsets } from '../time';
import { isSameFields, withoutPastDates } from './fields';
import { isActive } from './once';
import type { AwayRange, IdentifiedSchedule, ScheduleFields } from './schedule';

export const SYNC_STATES = ['pending', 'synced', 'error'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

interface Revision {
  id: string;
  revision: number;
}

interface PlanSettings {
  timeZone: string;
  away: AwayRange | null;
}

/** What the controller last said about its plan. */
interface ControllerReport {
  held: (PlanSettings & { schedules: readonly (IdentifiedSchedule & Revision)[] }) | null;
  refused: readonly (Revision & { reason: string })[];
}

export function isSameAway(a: AwayRange | null, b: AwayRange | null): boolean {
  return a?.from === b?.from && a?.to === b?.to;
}

/**
 * Whether the controller's copy of a revision will run as the saved one would. Older firmware
 * reports a revision as held although it has dropped the fields that it does not know.
 */
export function holdsEveryRunField(
  saved: ScheduleFields,
  held: ScheduleFields,
  offsets: UtcOffsets,
  now: Instant,
): boolean {
  if (!isActive(saved, offsets, now)) return !isActive(held, offsets, now);
  const runFieldsOf = (schedule: ScheduleFields): ScheduleFields =>
    withoutPastDates({ ...schedule, label: null }, offsets, now);
  return isSameFields(saved, held) || isSameFields(runFieldsOf(saved), runFieldsOf(held));
}

export function syncStateOf(
  saved: IdentifiedSchedule & Revision,
  settings: PlanSettings & { utcOffsets: UtcOffsets },
  { held, refused }: ControllerReport,
  now: Instant,
): { syncState: SyncState; syncError: string | null } {
  const isThisRevision = ({ id, revision }: Revision): boolean =>
    id === saved.id && revision === saved.revision;
  const refusal = refused.find(isThisRevision);
  if (refusal) return { syncState: 'error', syncError: refusal.reason };
  const copy = held?.schedules.find(isThisRevision);
  const isHeld =
    held?.timeZone === settings.timeZone &&
    isSameAway(held.away, settings.away) &&
    copy !== undefined &&
    holdsEveryRunField(saved, copy, settings.utcOffsets, now);
  return { syncState: isHeld ? 'synced' : 'pending', syncError: null };
}
