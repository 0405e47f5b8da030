import type { ScheduleFields } from '@smart-mattress/domain';

import type { Outbox, QueuedEdit } from '@/storage/outbox';

/** The revision of a schedule that the server does not have yet. */
export const UNSAVED = 0;

/** One entry of the `scheduleEdits` queue. */
export interface ScheduleEdit extends QueuedEdit {
  editId: string;
  scheduleId: string;
  linkId: string;
  /** The whole schedule as it should become; null deletes it. */
  fields: ScheduleFields | null;
  /** The revision that it replaces. The server accepts it on that one alone, as `base + 1`. */
  base: number;
  /** When the sleeper made it. An edit queued by the first release lacks this. */
  editedAt?: string;
}

/**
 * Moves the edits made on top of `landed` to the revision that it made. The answer's revision
 * would not do: the answer to a repeat may already hold another phone's change.
 */
export function rebasedOn(edits: readonly ScheduleEdit[], landed: ScheduleEdit): ScheduleEdit[] {
  return edits.map((edit) =>
    edit.scheduleId === landed.scheduleId && edit.base === landed.base
      ? { ...edit, base: landed.base + 1 }
      : edit,
  );
}

const ownRevisions = new WeakMap<Outbox, Set<string>>();

/** `id@revision` of what this phone saved, so an editor that was open meanwhile does not conflict. */
export function ownRevisionsOf(outbox: Outbox): Set<string> {
  if (!ownRevisions.has(outbox)) ownRevisions.set(outbox, new Set());
  return ownRevisions.get(outbox)!;
}
