import type { Device } from '@smart-mattress/contract';
import { toIso, toStoredFields, type Instant, type ScheduleFields } from '@smart-mattress/domain';

import { isUnsent, type Outbox } from '@/storage/outbox';

import { ownRevisionsOf, UNSAVED, type ScheduleEdit } from './edits';

/** A schedule as the sleeper saw it when they began to change it. */
export interface EditTarget {
  id: string;
  revision: number;
}

/** Puts schedule edits in the outbox. Each resolves once it is on disk, whatever the network. */
export interface ScheduleOutbox {
  /** Resolves to the new id. It also undoes a delete, since a deleted id stays deleted. */
  add(fields: ScheduleFields): Promise<string>;
  change(target: EditTarget, fields: ScheduleFields): Promise<void>;
  remove(id: string): Promise<void>;
  /** Gives up a schedule's refused edit, which leaves it as the server has it. */
  discard(id: string): Promise<void>;
}

function withoutRefused(edits: readonly ScheduleEdit[], scheduleId: string): ScheduleEdit[] {
  return edits.filter((edit) => edit.scheduleId !== scheduleId || isUnsent(edit));
}

export function createScheduleOutbox(
  outbox: Outbox,
  { linkId, utcOffsets }: Pick<Device, 'linkId' | 'utcOffsets'>,
  newId: () => string,
  now: () => Instant,
): ScheduleOutbox {
  function enqueue({ id, revision }: EditTarget, draft: ScheduleFields | null): Promise<void> {
    return outbox.update<ScheduleEdit>('scheduleEdits', (edits) => {
      let base = revision;
      while (ownRevisionsOf(outbox).has(`${id}@${base + 1}`)) base += 1;
      const fields = draft && toStoredFields(draft, utcOffsets, now());
      const edit = {
        editId: newId(),
        scheduleId: id,
        linkId,
        fields,
        base,
        editedAt: toIso(now()),
      };
      return [...withoutRefused(edits, id), edit];
    });
  }

  return {
    async add(fields) {
      const id = newId();
      await enqueue({ id, revision: UNSAVED }, fields);
      return id;
    },
    change: enqueue,
    remove: (id) => enqueue({ id, revision: UNSAVED }, null),
    discard: (id) =>
      outbox.update<ScheduleEdit>('scheduleEdits', (edits) => withoutRefused(edits, id)),
  };
}
