import type { Instant } from '@smart-mattress/domain';
import { create } from 'zustand';

import { serverNow } from '@/store/serverClock';

/** The sleeper's last request to see the ringing screen or to put it aside. */
export const useRingingScreenRequest = create<{ isShown: boolean; at: Instant }>(() => ({
  isShown: false,
  at: 0,
}));

export function showRingingScreen(): void {
  useRingingScreenRequest.setState({ isShown: true, at: serverNow() });
}

export function hideRingingScreen(): void {
  useRingingScreenRequest.setState({ isShown: false, at: serverNow() });
}

export function forgetRingingScreenRequest(): void {
  useRingingScreenRequest.setState({ at: 0 });
}
