import { RING_MS } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

import { alarmStateOf } from './alarmStateOf';
import { useRingingScreenRequest } from './ringingScreenStore';

/** It shows while the alarm rings. A request to show or hide it holds for the length of one ring. */
export function useIsRingingScreenShown(): boolean {
  const mattress = useMattress();
  const now = useNow();
  const request = useRingingScreenRequest();
  const state = alarmStateOf(mattress, now);
  if (state === null || !mattress.online) return false;
  return now - request.at < RING_MS ? request.isShown : state.phase === 'ringing';
}
