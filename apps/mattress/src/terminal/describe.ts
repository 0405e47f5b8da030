import type { DeviceState } from '@smart-mattress/contract';
import { MIN_SCORED_MIN, scoreOf, toWallTime, totalsOf } from '@smart-mattress/domain';
import { alarmProgressAt } from '@smart-mattress/domain';
import type { Instant, RunCause, RunEnding, UtcOffsets } from '@smart-mattress/domain';

import type { Activity } from '../controller/activity';
import type { Recorded } from '../nights/Nightbook';

type ClockFace = (instant: Instant) => string;

const CAUSES: Record<RunCause, string> = {
  stirring: 'the sleeper stirred',
  power: 'the mattress was not running',
  clock: 'the clock changed',
  lateArrival: 'it has only now reached the mattress',
};

const ENDINGS: Record<RunEnding, string> = {
  stopped: 'was stopped',
  gotUp: 'is over: the sleeper got up',
  unanswered: 'was not answered',
  emptyBed: 'is over: the bed is empty',
  finished: 'is done',
  cancelled: 'was switched off, skipped or deleted',
  earlyAlarm: 'was ended by the alarm',
  powerCut: 'was cut short: the mattress was not running',
};

/** Nothing when the alarm is over, since its ending is told by itself. */
function describeAlarmChange(
  { alarm, ringing, snoozedUntil }: DeviceState,
  previous: DeviceState,
  timeOf: ClockFace,
  now: Instant,
): string[] {
  if (!alarm || (ringing === previous.ringing && snoozedUntil === previous.snoozedUntil)) return [];
  if (ringing) return [`Ringing at strength ${alarm.strength}`];
  const { phase, until } = alarmProgressAt(Date.parse(alarm.triesFrom), now);
  return [`${phase === 'snoozed' ? 'Snoozed' : 'Resting'} until ${timeOf(until)}`];
}

function describeOccupancy({ occupied }: DeviceState): string {
  if (occupied === null) return 'The sensor gives nothing';
  return occupied ? 'The bed is occupied' : 'The bed is empty';
}

function describeTrial({ trialStrength }: DeviceState): string {
  return trialStrength ? `Trying alarm strength ${trialStrength}` : 'The trial is over';
}

function describeHeat({ heatEndsAt, heaterLevel }: DeviceState, timeOf: ClockFace): string {
  if (!heatEndsAt) return 'Heater off';
  return `Heater on at level ${heaterLevel} until ${timeOf(Date.parse(heatEndsAt))}`;
}

function describeMotion(state: DeviceState, timeOf: ClockFace): string {
  if (!state.motionEndsAt) return 'Motion off';
  const until = timeOf(Date.parse(state.motionEndsAt));
  return `Motion "${state.motionProgram}" at intensity ${state.intensity} until ${until}`;
}

export function describePairing(serial: string, pairingCode: string | null): string {
  return pairingCode === null
    ? `Mattress ${serial} is linked`
    : `Not linked. Serial ${serial}, pairing code ${pairingCode}`;
}

/** Lines for the terminal, with times in the mattress's zone. */
export function describeActivity(
  activity: Activity,
  serial: string,
  offsets: UtcOffsets,
  now: Instant,
): string[] {
  const timeOf: ClockFace = (instant) => toWallTime(offsets, instant).time;
  switch (activity.kind) {
    case 'rang': {
      const why = activity.cause ? `, since ${CAUSES[activity.cause]}` : '';
      return [`ALARM for ${timeOf(activity.at)} rings at strength ${activity.level}${why}`];
    }
    case 'ended': {
      const { type, at, ending } = activity.run;
      return [`The ${type === 'alarm' ? type : 'warm-up'} for ${timeOf(at)} ${ENDINGS[ending!]}`];
    }
    case 'disk':
      return [
        activity.trouble
          ? `Cannot save, and carries on from memory: ${activity.trouble.message}`
          : 'Saving works again',
      ];
    case 'warmed':
      return [`Warming up for ${timeOf(activity.at)}`];
    case 'missed': {
      const { date, time } = toWallTime(offsets, activity.at);
      return [
        `Missed the ${activity.type} for ${date} ${time}: ${CAUSES[activity.cause ?? 'power']}`,
      ];
    }
    case 'pairing':
      return [describePairing(serial, activity.pairingCode)];
    case 'plan': {
      if (activity.plan.linkId === null) return [];
      const items = activity.plan.schedules
        .filter(({ enabled }) => enabled)
        .map(({ type, time }) => `${type} ${time}`);
      return [
        `Holding ${items.join(', ') || 'no alarm or heater timer'} (${activity.plan.timeZone})`,
      ];
    }
    case 'state': {
      const { state, previous } = activity;
      const changed = [describeOccupancy, describeHeat, describeMotion, describeTrial]
        .filter((describe) => describe(state, timeOf) !== describe(previous, timeOf))
        .map((describe) => describe(state, timeOf));
      return [...describeAlarmChange(state, previous, timeOf, now), ...changed];
    }
  }
}

export function describeNight({ nightOf, recording }: Recorded): string {
  const totals = totalsOf(recording.stages);
  const score =
    totals.inBedMin < MIN_SCORED_MIN ? 'too short to score' : `score ${scoreOf(totals)}`;
  return `Night of ${nightOf}: ${totals.inBedMin} min in bed, ${totals.asleepMin} asleep, ${score}`;
}
