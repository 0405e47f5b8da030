import type { AwayRange } from './schedule';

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
  held: (PlanSettings & { schedules: readonly Revision[] }) | null;
  refused: readonly (Revision & { reason: string })[];
}

export function isSameAway(a: AwayRange | null, b: AwayRange | null): boolean {
  return a?.from === b?.from && a?.to === b?.to;
}

export function syncStateOf(
  saved: Revision,
  settings: PlanSettings,
  { held, refused }: ControllerReport,
): { syncState: SyncState; syncError: string | null } {
  const isThisRevision = ({ id, revision }: Revision): boolean =>
    id === saved.id && revision === saved.revision;
  const refusal = refused.find(isThisRevision);
  if (refusal) return { syncState: 'error', syncError: refusal.reason };
  const isHeld =
    held !== null &&
    held.timeZone === settings.timeZone &&
    isSameAway(held.away, settings.away) &&
    held.schedules.some(isThisRevision);
  return { syncState: isHeld ? 'synced' : 'pending', syncError: null };
}
