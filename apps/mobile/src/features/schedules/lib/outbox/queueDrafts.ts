import type { IdentifiedSchedule } from '@smart-mattress/domain';

import type { ScheduleItem } from './scheduleItems';
import type { ScheduleOutbox } from './scheduleOutbox';

interface QueuedDrafts {
  /** The versions that `undo` saves again, in its order. */
  previous: ScheduleItem[];
  undo(): Promise<void>;
}

/** Queues each draft as a change of the item with its id, or else as a new schedule. */
export async function queueDrafts(
  outbox: ScheduleOutbox,
  items: readonly ScheduleItem[],
  drafts: readonly IdentifiedSchedule[],
): Promise<QueuedDrafts> {
  const previous: ScheduleItem[] = [];
  const addedIds: string[] = [];
  for (const draft of drafts) {
    const item = items.find(({ id }) => id === draft.id);
    if (item) {
      await outbox.change(item, draft);
      previous.unshift(item);
    } else {
      addedIds.push(await outbox.add(draft));
    }
  }
  return {
    previous,
    // It names the revisions seen here, so a change from another phone meanwhile is a conflict.
    async undo() {
      for (const id of addedIds) await outbox.remove(id);
      for (const item of previous) await outbox.change(item, item);
    },
  };
}
