import { HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '../time';

export const MOTION_PROGRAMS = ['none', 'relax', 'onset', 'stretch'] as const;

export const DEFAULT_TIME_ZONE = 'Asia/Tokyo';
export const MAX_INTENSITY = 5;
export const COMMAND_LIFETIME_MS = 10 * SECOND_MS;
export const MANUAL_HEAT_MS = 2 * HOUR_MS;
export const MOTION_RUN_MS = 30 * MINUTE_MS;
export const ONLINE_WINDOW_MS = 45 * SECOND_MS;

export function isOnline(lastSeenAt: Instant | null, now: Instant): boolean {
  return lastSeenAt !== null && now - lastSeenAt <= ONLINE_WINDOW_MS;
}
