import type { Device } from '@smart-mattress/contract';
import { alarmProgressAt, RING_MS, type Instant } from '@smart-mattress/domain';

export interface AlarmState {
  /** `due` is when it should be ringing by the last report, and the mattress has not said so. */
  phase: 'ringing' | 'due' | 'resting' | 'snoozed';
  ringsAgainAt: Instant | null;
}

type Report = Pick<Device, 'online' | 'lastSeenAt' | 'ringing' | 'snoozedUntil' | 'alarm'>;

/** What the alarm is doing at `now`, worked out from the last report. Null when there is none. */
export function alarmStateOf(report: Report, now: Instant): AlarmState | null {
  const { online, ringing, snoozedUntil, alarm } = report;
  const seenAt = report.lastSeenAt === null ? 0 : Date.parse(report.lastSeenAt);
  const time = Math.max(now, seenAt);
  const mayStillRing = ringing && time < seenAt + RING_MS;
  if (mayStillRing && online) return { phase: 'ringing', ringsAgainAt: null };

  const progress = alarm && alarmProgressAt(Date.parse(alarm.triesFrom), time);
  if (progress && progress.phase !== 'over') {
    const { phase, ringsAgainAt } = progress;
    return { phase: phase === 'ringing' ? 'due' : phase, ringsAgainAt };
  }
  // Firmware that sends no `alarm` rings once, and once more after a snooze.
  const snoozeEnd = snoozedUntil === null ? -Infinity : Date.parse(snoozedUntil);
  if (time < snoozeEnd) return { phase: 'snoozed', ringsAgainAt: snoozeEnd };
  const isDue = (mayStillRing && !alarm) || time < snoozeEnd + RING_MS;
  return isDue ? { phase: 'due', ringsAgainAt: null } : null;
}
