import { create } from 'zustand';

import type { CallOutcome } from '@/api/client';
import type { QueueName } from '@/storage/outbox';

/** The change feed, or the sending of one queue. */
export type RepeatedTask = 'changes' | QueueName;

interface Network {
  lastOutcome: CallOutcome;
  /** What the system says. It can be wrong, so it only explains a call that failed. */
  isPhoneConnected: boolean;
  /**
   * The last change of network or return to the front, on the phone's clock; 0 before any. A call from
   * before it may hang unnoticed.
   */
  reconnectedAt: number;
  /** Whether each task's last try failed. */
  failing: Partial<Record<RepeatedTask, boolean>>;
}

export const useNetwork = create<Network>(() => ({
  lastOutcome: 'answered',
  isPhoneConnected: true,
  reconnectedAt: 0,
  failing: {},
}));

export function noteOutcome(lastOutcome: CallOutcome): void {
  const previous = useNetwork.getState().lastOutcome;
  // A retry that hangs is no better news than the failure before it.
  if (lastOutcome === previous || (lastOutcome === 'slow' && previous === 'unanswered')) return;
  useNetwork.setState({ lastOutcome });
}

export function noteFailing(task: RepeatedTask, isFailing: boolean): void {
  const { failing } = useNetwork.getState();
  if (Boolean(failing[task]) === isFailing) return;
  useNetwork.setState({ failing: { ...failing, [task]: isFailing } });
}
