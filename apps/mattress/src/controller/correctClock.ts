import type { Instant } from '@smart-mattress/domain';

/**
 * The offset to add to the hardware clock after an answer. The server read its clock at some point
 * of the round trip, so the true time is between `serverTime` and that plus the trip. A clock inside
 * those bounds is left alone: a delayed answer cannot set it back and revive an expired command.
 */
export function correctClock(
  offset: number,
  serverTime: Instant,
  sentAt: Instant,
  answeredAt: Instant,
): number {
  const least = serverTime - answeredAt;
  const most = least + Math.max(0, answeredAt - sentAt);
  return Math.min(most, Math.max(least, offset));
}
