import { isRefusal } from '@/api/ApiError';
import { isUnsent } from '@/storage/outbox';
import type { EditRefusal, QueueChange, QueuedEdit, QueueName, Queues } from '@/storage/outbox';

import { keepRepeating, waitUntil } from './keepRepeating';
import type { SignedIn } from './signedIn';

/** A kind of edit that can wait in the outbox. */
export interface EditKind<Edit extends QueuedEdit> {
  queue: QueueName;
  /** Makes the request, which must be safe to repeat, and stores its result in the cache. */
  send(signedIn: SignedIn, edit: Edit, signal?: AbortSignal): Promise<void>;
  /** Whether a later edit holds all that a refused one did, which then need not be shown. */
  replaces?(later: Edit, refused: Edit): boolean;
}

/** Whether an unsent edit changes when the mattress rings or warms. */
export function hasUnsentPlanEdits({ scheduleEdits = [], deviceEdits = [] }: Queues): boolean {
  return [...scheduleEdits, ...deviceEdits.filter((edit) => 'away' in edit)].some(isUnsent);
}

function withRefusal<Edit extends QueuedEdit>(
  kind: EditKind<Edit>,
  refused: Edit,
  { code, message, otherId }: EditRefusal,
): QueueChange<Edit> {
  return (edits) =>
    edits.flatMap((edit, index) => {
      if (edit !== refused) return edit;
      const isReplaced = edits.slice(index + 1).some((later) => kind.replaces?.(later, refused));
      return isReplaced ? [] : { ...edit, refusal: { code, message, otherId } };
    });
}

/** Sends the oldest unsent edit of a kind, if any. Rejects when it is kept for another try. */
export function sendNextEdit<Edit extends QueuedEdit>(
  signedIn: SignedIn,
  kind: EditKind<Edit>,
  signal?: AbortSignal,
): Promise<void> {
  const { outbox } = signedIn;
  return outbox.sendInTurn(kind.queue, async () => {
    const edit = outbox.read<Edit>(kind.queue).find(isUnsent);
    if (!edit) return;
    try {
      await kind.send(signedIn, edit, signal);
      await outbox.update(kind.queue, (edits) => edits.filter((other) => other !== edit));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await outbox.update(kind.queue, withRefusal(kind, edit, error));
    }
  });
}

/** Sends a kind's edits until none is unsent. Rejects at the first that is kept for another try. */
export async function sendWaitingEdits(
  signedIn: SignedIn,
  kind: EditKind<QueuedEdit>,
): Promise<void> {
  while (signedIn.outbox.read(kind.queue).some(isUnsent)) await sendNextEdit(signedIn, kind);
}

/** Sends a kind's edits, now and as more come, until `signal` aborts. */
export function keepSendingEdits(
  signedIn: SignedIn,
  kind: EditKind<QueuedEdit>,
  signal: AbortSignal,
): Promise<void> {
  const { outbox } = signedIn;
  return keepRepeating(kind.queue, signal, async () => {
    await waitUntil(outbox.queues, () => outbox.read(kind.queue).some(isUnsent), signal);
    await sendNextEdit(signedIn, kind, signal);
  });
}
