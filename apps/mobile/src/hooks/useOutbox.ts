import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isUnsent, QUEUE_NAMES, type QueuedEdit } from '@/storage/outbox';
import { useNetwork } from '@/store/network';
import { hasUnsentPlanEdits, type EditKind } from '@/store/sendEdits';

import { useSignedIn } from './useSignedIn';

/** A kind's edits in the outbox, oldest first, the refused ones included. */
export function useEdits<Edit extends QueuedEdit>(kind: EditKind<Edit>): readonly Edit[] {
  const { outbox } = useSignedIn();
  return useStore(outbox.queues, () => outbox.read<Edit>(kind.queue));
}

/** Succeeds once the edit is on the phone's disk; it is sent from there. */
export function useSaveEdit<Edit extends QueuedEdit>(
  kind: EditKind<Edit>,
): UseMutationResult<void, Error, Edit> {
  const { outbox } = useSignedIn();
  return useMutation({
    mutationFn: (edit) => outbox.update<Edit>(kind.queue, (edits) => [...edits, edit]),
  });
}

/** How many edits the server does not have, whether unsent or refused. */
export function useEditCount(): number {
  return useStore(useSignedIn().outbox.queues, (queues) => Object.values(queues).flat().length);
}

/** `failing`: the last try at an unsent edit failed. */
export function useSendingState(): 'done' | 'sending' | 'failing' {
  const failing = useNetwork((network) => network.failing);
  return useStore(useSignedIn().outbox.queues, (queues) => {
    const waiting = QUEUE_NAMES.filter((name) => queues[name]?.some(isUnsent));
    if (waiting.length === 0) return 'done';
    return waiting.some((name) => failing[name]) ? 'failing' : 'sending';
  });
}

export function useHasUnsentPlanEdits(): boolean {
  return useStore(useSignedIn().outbox.queues, hasUnsentPlanEdits);
}
