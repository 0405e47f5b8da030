import { toWallTime } from '@smart-mattress/domain';

import { useMattress } from '@/hooks/useMattress';

/** Turns an ISO instant into `HH:mm` on the mattress's clock. */
export function useMattressTime(): (instant: string) => string {
  const { utcOffsets } = useMattress();
  return (instant) => toWallTime(utcOffsets, Date.parse(instant)).time;
}
