import { alarmProgressAt, MAX_LATE_MS, MINUTE_MS } from '@smart-mattress/domain';
import type { Instant, Occurrence, RunCause } from '@smart-mattress/domain';

import type { Moment, Outage } from './Clock';
import type { Alarm, Memory } from './memory';
import { createRun, endRun, isSameRun } from './runs';
import { hasBeenEmptyForAMinute, readsEmpty, readsOccupied } from './sensor';

export function startAlarm(
  memory: Memory,
  occurrence: Occurrence,
  cause: RunCause | null,
  now: Instant,
): Memory {
  const alarm: Alarm = {
    ...createRun(memory, occurrence, 'rang', cause),
    startedAt: now,
    date: occurrence.date,
    triesFrom: now,
    wasOccupied: readsOccupied(memory, now),
    isWithdrawn: false,
  };
  return { ...memory, alarms: [...memory.alarms, alarm], strengthTrial: null };
}

function changeAlarm(memory: Memory, alarm: Alarm, changes: Partial<Alarm>): Memory {
  const alarms = memory.alarms.map((each) =>
    isSameRun(each, alarm) ? { ...each, ...changes } : each,
  );
  return { ...memory, alarms };
}

/** A snooze that ran out during the outage rings now. An alarm with no ring left was cut short. */
function resumeAfterOutage(memory: Memory, alarm: Alarm, outage: Outage, now: Instant): Memory {
  const { triesFrom } = alarm;
  if (triesFrom >= outage.to) return memory;
  if (triesFrom > outage.from && now - triesFrom <= MAX_LATE_MS) {
    return changeAlarm(memory, alarm, { triesFrom: now });
  }
  const { phase, ringsAgainAt } = alarmProgressAt(triesFrom, outage.to);
  const hasRingLeft = phase === 'ringing' || ringsAgainAt !== null;
  return hasRingLeft ? memory : endRun(memory, alarm, 'powerCut', outage.from);
}

function endIfOver(memory: Memory, alarm: Alarm, now: Instant): Memory {
  const { phase, until } = alarmProgressAt(alarm.triesFrom, now);
  if (phase === 'over') return endRun(memory, alarm, 'unanswered', until);
  if (alarm.wasOccupied && hasBeenEmptyForAMinute(memory)) {
    return endRun(memory, alarm, 'gotUp', now);
  }
  // A snooze that ends in this very step, as at a boot, has made no sound yet.
  const isSilent = phase !== 'ringing' || (alarm.snoozes > 0 && alarm.triesFrom === now);
  if (alarm.isWithdrawn && isSilent) return endRun(memory, alarm, 'cancelled', now);
  if (phase === 'resting' && !alarm.wasOccupied && readsEmpty(memory, now)) {
    return endRun(memory, alarm, 'emptyBed', now);
  }
  return memory;
}

export function advanceAlarms(before: Memory, { now, outage }: Moment): Memory {
  let memory = before;
  if (outage) {
    for (const alarm of memory.alarms) memory = resumeAfterOutage(memory, alarm, outage, now);
  }
  for (const alarm of memory.alarms) memory = endIfOver(memory, alarm, now);
  return memory;
}

/** Leaves alone an alarm that began after `sentAt`, since the sleeper had not heard it yet. */
export function stopAlarms(
  before: Memory,
  snoozeMin: number | undefined,
  sentAt: Instant,
  now: Instant,
): Memory {
  let memory = before;
  for (const alarm of memory.alarms.filter(({ startedAt }) => startedAt <= sentAt)) {
    if (snoozeMin === undefined) memory = endRun(memory, alarm, 'stopped', now);
    else if (alarm.triesFrom <= now) {
      memory = changeAlarm(memory, alarm, {
        triesFrom: now + snoozeMin * MINUTE_MS,
        snoozes: alarm.snoozes + 1,
        isWithdrawn: false,
        isReported: false,
      });
    }
  }
  return memory;
}
