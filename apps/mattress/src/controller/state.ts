import type { DeviceState } from '@smart-mattress/contract';
import { alarmProgressAt, alarmStrengthAt, toIso, type Instant } from '@smart-mattress/domain';

import { heatEndOf, heaterLevelOf } from './heat';
import type { Alarm, Memory } from './memory';
import { advanceMotion } from './motion';
import { listSensorDeadlines, occupancyOf } from './sensor';

function nextRingOf({ triesFrom }: Alarm, now: Instant): Instant {
  const { phase, ringsAgainAt } = alarmProgressAt(triesFrom, now);
  return phase === 'ringing' ? now : (ringsAgainAt ?? Number.MAX_SAFE_INTEGER);
}

function describeAlarm(alarm: Alarm, now: Instant): DeviceState['alarm'] {
  const { scheduleId, label, at, cause, level, triesFrom } = alarm;
  const strength = alarmStrengthAt(level, triesFrom, now);
  return { scheduleId, label, at: toIso(at), cause, strength, triesFrom: toIso(triesFrom) };
}

/** What the mattress is doing. Of several alarms it names the one that rings now or soonest. */
export function stateOf(memory: Memory, now: Instant): DeviceState {
  const alarms = memory.alarms
    .filter(({ triesFrom }) => alarmProgressAt(triesFrom, now).phase !== 'over')
    .sort((a, b) => nextRingOf(a, now) - nextRingOf(b, now));
  const [first] = alarms;
  const snoozed = alarms.find(({ triesFrom }) => triesFrom > now);
  const heatEndsAt = heatEndOf(memory, now);
  const { motion, strengthTrial } = advanceMotion(memory, now);
  return {
    motionProgram: motion?.program ?? 'none',
    intensity: memory.intensity,
    heaterOn: heatEndsAt !== null,
    heaterLevel: heaterLevelOf(memory),
    ringing: first !== undefined && nextRingOf(first, now) === now,
    snoozedUntil: snoozed ? toIso(snoozed.triesFrom) : null,
    motionEndsAt: motion && toIso(motion.endsAt),
    heatEndsAt: heatEndsAt === null ? null : toIso(heatEndsAt),
    alarm: first ? describeAlarm(first, now) : null,
    occupied: occupancyOf(memory, now),
    trialStrength: strengthTrial?.level ?? 0,
  };
}

/** The instants after `from` at which the state changes with nobody touching it. */
export function listStateDeadlines(memory: Memory, from: Instant): Instant[] {
  const { alarms, timers, manualHeat, motion, strengthTrial } = memory;
  return [
    ...alarms.map(({ triesFrom }) => alarmProgressAt(triesFrom, from).until),
    ...[...timers, manualHeat, motion, strengthTrial].flatMap((period) => period?.endsAt ?? []),
    ...listSensorDeadlines(memory),
  ].filter((deadline) => deadline > from);
}
