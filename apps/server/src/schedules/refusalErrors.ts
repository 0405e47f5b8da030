import { HEATER_RUN_MIN, MAX_SCHEDULES_PER_TYPE } from '@smart-mattress/domain';
import type {
  ScheduleClash,
  ScheduleRefusal,
  ScheduleType,
  ZoneRefusal,
} from '@smart-mattress/domain';

import { ApiError } from '../ApiError';

const TYPE_NAMES = { alarm: 'alarm', heater: 'heater timer' };

function toClashError(subject: string, { code, other, otherRun }: ScheduleClash): ApiError {
  const name = `${(otherRun ?? other).time} ${TYPE_NAMES[other.type]}`;
  const date = otherRun ? ` on ${otherRun.landsOn}` : '';
  const reason =
    code === 'schedule_duplicate'
      ? 'they share a time and a day'
      : `an alarm would ring during the ${HEATER_RUN_MIN} minutes of heat`;
  return new ApiError(code, `${subject} clashes with the ${name}${date}: ${reason}`, {
    otherId: other.id,
  });
}

export function toRefusalError(refusal: ScheduleRefusal, type: ScheduleType): ApiError {
  return refusal.code === 'schedule_limit'
    ? new ApiError(refusal.code, `The limit is ${MAX_SCHEDULES_PER_TYPE} ${TYPE_NAMES[type]}s`)
    : toClashError('This', refusal);
}

export function toZoneError(refusal: ZoneRefusal, timeZone: string): ApiError {
  const { id, time, type } = refusal.schedule;
  const subject = `In ${timeZone}, the ${time} ${TYPE_NAMES[type]}`;
  if (refusal.code !== 'zone_drops_run') return toClashError(subject, refusal);
  const message = `${subject} of ${refusal.date} is already past: move or skip it first`;
  return new ApiError(refusal.code, message, { otherId: id });
}
