import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Flag, Json } from './columns';

/** The settings of the current link. All are null while the mattress has no owner. */
export interface LinkColumns {
  ownerId: string;
  linkId: string;
  linkedAt: Instant;
  name: string;
  timeZone: string;
}

export type MattressRow = { [Column in keyof LinkColumns]: LinkColumns[Column] | null } & {
  id: string;
  serial: string;
  secretHash: string;
  registeredAt: Instant;
  pairingCode: string | null;
  awayFrom: LocalDate | null;
  awayTo: LocalDate | null;
  /** When the zone or the away range was last changed. */
  settingsSavedAt: Instant | null;
  /** Every run that was asked for up to here is in `askedRuns`. */
  askedRunsUntil: Instant | null;
  firmware: string;
  lastSeenAt: Instant | null;
  seq: number;
  state: Json;
  /** What the controller holds and refuses of the current link's plan, or of a lost link's. */
  report: Json;
  recordingCount: number;
  /** Unlike `recordingCount`, it also counts an upload that replaced a shorter one. */
  uploadCount: number;
  /** How many links it has had, also erased and lost ones. */
  linkCount: number;
};

export interface LinkRow {
  id: string;
  mattressId: string;
  /** 0 for the mattress's first link. */
  ordinal: number;
  ownerId: string;
  /** The zone at link time; `zoneChanges` has the later ones. */
  timeZone: string;
  linkedAt: Instant;
  unlinkedAt: Instant | null;
  /** It was not ended by its owner, so the bed may have changed hands before `unlinkedAt`. */
  isReleased: Flag;
}

export interface PlanChangeRow {
  linkId: string;
  /** After a restore a number can be given twice, so only `seq` and `at` together name a change. */
  seq: number;
  at: Instant;
  change: Json;
}

export interface OfflineSpellRow {
  linkId: string;
  since: Instant;
  until: Instant;
}

export interface MattressTables {
  mattresses: MattressRow;
  links: LinkRow;
  planChanges: PlanChangeRow;
  offlineSpells: OfflineSpellRow;
  zoneChanges: { linkId: string; since: Instant; timeZone: string };
  /** Past and current ranges. One covers the nights from `fromDate` up to, not with, `toDate`. */
  awayRanges: { ownerId: string; fromDate: LocalDate; toDate: LocalDate };
}
