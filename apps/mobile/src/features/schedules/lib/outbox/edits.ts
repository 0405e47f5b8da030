import type { ScheduleFields } from '@smart-mattress/domain';

import type { ApiError } from '@/api/ApiError';

/** The revision of a schedule that the server does not have yet. */
export const UNSAVED = 0;

export type EditRefusal = Pick<ApiError, 'code' | 'message' | 'otherId'>;

/** One entry of the `scheduleEdits` queue. */
export interface ScheduleEdit {
  editId: string;
  scheduleId: string;
  linkId: string;
  /** The whole schedule as it should become; null deletes it. */
  fields: ScheduleFields | null;
  /** The revision that it replaces. The server accepts it on that one alone, as `base + 1`. */
  base: number;
  /** Once set, the edit is no longer sent and waits for the sleeper. */
  refusal: EditRefusal | null;
}

type Edits = readonly ScheduleEdit[];

export function nextToSend(edits: Edits): ScheduleEdit | undefined {
  return edits.find(({ refusal }) => refusal === null);
}

export function withoutRefused(edits: Edits, scheduleId: string): Edits {
  return edits.filter((edit) => edit.scheduleId !== scheduleId || edit.refusal === null);
}

export function without(edits: Edits, { editId }: ScheduleEdit): Edits {
  return edits.filter((edit) => edit.editId !== editId);
}

/**
 * Moves the edits made on top of `landed` to the revision that it made. The answer's revision
 * would not do: the answer to a repeat may already hold another phone's change.
 */
export function rebasedOn(edits: Edits, landed: ScheduleEdit): Edits {
  return edits.map((edit) =>
    edit.scheduleId === landed.scheduleId && edit.base === landed.base
      ? { ...edit, base: landed.base + 1 }
      : edit,
  );
}

/** A later edit of the same schedule holds all that a refused one did, and so takes its place. */
export function withRefusal(edits: Edits, refused: ScheduleEdit, refusal: EditRefusal): Edits {
  const rest = without(edits, refused);
  if (rest.some(({ scheduleId }) => scheduleId === refused.scheduleId)) return rest;
  return edits.map((edit) => (edit.editId === refused.editId ? { ...edit, refusal } : edit));
}
