import { useStore } from 'zustand';

import { QUEUE_NAMES, type EditRefusal, type QueueName } from '@/storage/outbox';

import { useSignedIn } from './useSignedIn';

interface RefusedEdit {
  queue: QueueName;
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
      return { queue, refusal, dismiss };
    }),
  )[0];
}
