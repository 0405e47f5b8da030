import { retryDelay } from '@/api/retryDelay';
import type { Member } from '@/store/member';
import { useNetwork } from '@/store/network';

import { scheduleOutboxOf } from './memberOutbox';

/** Sends the member's queued edits, now and as more come. Returns the way to stop. */
export function keepSending(member: Member): () => void {
  const stopped = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let failures = 0;

  async function send(): Promise<void> {
    if (isSending || stopped.signal.aborted) return;
    clearTimeout(retryTimer);
    isSending = true;
    const queued = member.outbox.read('scheduleEdits');
    const outcome = await scheduleOutboxOf(member).sendNext(stopped.signal);
    isSending = false;
    if (stopped.signal.aborted) return;
    if (outcome === 'failed') {
      retryTimer = setTimeout(send, retryDelay(failures++));
      return;
    }
    failures = 0;
    if (queued !== member.outbox.read('scheduleEdits')) void send();
  }

  const stopWatchingQueue = member.outbox.queues.subscribe(send);
  // Any answer, to any call, shows that the connection is back.
  const stopWatchingNetwork = useNetwork.subscribe(({ lastOutcome }) => {
    if (lastOutcome === 'answered') void send();
  });
  void send();
  return () => {
    stopped.abort();
    clearTimeout(retryTimer);
    stopWatchingQueue();
    stopWatchingNetwork();
  };
}
