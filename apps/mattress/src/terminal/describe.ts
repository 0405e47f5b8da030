import type { DeviceState } from '@smart-mattress/contract';
import { MIN_SCORED_MIN, scoreOf, toWallTime, totalsOf } from '@smart-mattress/domain';
import type { Instant, UtcOffsets } from '@smart-mattress/domain';

import type { Activity } from '../controller/Controller';
import type { Recorded } from '../nights/Nightbook';

type ClockFace = (instant: Instant) => string;

function describeAlarm(state: DeviceState, timeOf: ClockFace): string {
  if (state.ringing) return 'Ringing';
  if (state.snoozedUntil) return `Snoozed until ${timeOf(Date.parse(state.snoozedUntil))}`;
  return 'Stopped ringing';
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
): string[] {
  const timeOf: ClockFace = (instant) => toWallTime(offsets, instant).time;
  switch (activity.kind) {
    case 'rang':
      return [`ALARM for ${timeOf(activity.at)} rings at strength ${activity.level}`];
    case 'warmed':
      return [`Warming up for ${timeOf(activity.at)}`];
    case 'missed': {
      const { date, time } = toWallTime(offsets, activity.at);
      return [`Missed the ${activity.type} for ${date} ${time}: the mattress was not running`];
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
    case 'state':
      return [describeAlarm, describeHeat, describeMotion].flatMap((describe) => {
        const line = describe(activity.state, timeOf);
        return line === describe(activity.previous, timeOf) ? [] : line;
      });
  }
}

export function describeNight({ nightOf, recording }: Recorded): string {
  const totals = totalsOf(recording.stages);
  const score =
    totals.inBedMin < MIN_SCORED_MIN ? 'too short to score' : `score ${scoreOf(totals)}`;
  return `Night of ${nightOf}: ${totals.inBedMin} min in bed, ${totals.asleepMin} asleep, ${score}`;
}
