import { useStore } from 'zustand';

import { QUEUE_NAMES, type EditRefusal, type QueueName } from '@/storage/outbox';

import { useSignedIn } from './useSignedIn';

const NAMED_FIELDS = ['away', 'locale'] as const;

interface RefusedEdit {
  /** Its queue, or the field where a queue holds two kinds of change. */
  subject: QueueName | (typeof NAMED_FIELDS)[number];
  refusal: EditRefusal;
  dismiss: () => void;
}

/** The first edit that the server refused and that no screen shows in its own place. */
export function useRefusedEdit(): RefusedEdit | undefined {
  const { outbox } = useSignedIn();
  const queues = useStore(outbox.queues);
  return QUEUE_NAMES.flatMap((queue) =>
    (queues[queue] ?? []).flatMap((edit) => {
      const { refusal } = edit;
      // A refused schedule has a card in the list, unless it was for an earlier mattress.
      if (!refusal || (queue === 'scheduleEdits' && refusal.code !== 'no_mattress')) return [];
      const dismiss = (): void =>
        void outbox.update(queue, (edits) => edits.filter((other) => other !== edit));
      return { subject: NAMED_FIELDS.find((field) => field in edit) ?? queue, refusal, dismiss };
    }),
  )[0];
}
