import { create } from 'zustand';

import type { CallOutcome } from '@/api/client';

interface Network {
  lastOutcome: CallOutcome;
  /** What the system says. It can be wrong, so it only explains a call that failed. */
  isPhoneConnected: boolean;
  /** The server answers, but its change feed fails, so what is shown may be stale. */
  isFeedBroken: boolean;
}

export const useNetwork = create<Network>(() => ({
  lastOutcome: 'answered',
  isPhoneConnected: true,
  isFeedBroken: false,
}));

export function noteOutcome(lastOutcome: CallOutcome): void {
  const previous = useNetwork.getState().lastOutcome;
  // A retry that hangs is no better news than the failure before it.
  if (lastOutcome === previous || (lastOutcome === 'slow' && previous === 'unanswered')) return;
  useNetwork.setState({ lastOutcome });
}
