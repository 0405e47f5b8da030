import {
  DAY_MS,
  HEATER_RUN_MIN,
  isActive,
  MINUTE_MS,
  nextOccurrence,
  toMinutes,
  toTimeOfDay,
  toWallTime,
  type IdentifiedSchedule,
  type Instant,
  type Occurrence,
  type ScheduleFields,
  type ScheduleRefusal,
  type ScheduleType,
} from '@smart-mattress/domain';

import { useFormat, useTranslation } from '@/copy';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';

/** Every day and time is on the mattress's clock. */
interface ScheduleWords {
  time(at: Instant): string;
  /** tomorrow */
  day(at: Instant): string;
  /** tomorrow at 06:30 */
  when(at: Instant): string;
  /** 7 h 20 min; null when it is a day or more away. */
  countdown(at: Instant): string | null;
  /** 22:00–22:30 */
  span(run: Occurrence): string;
  /** 06:30 alarm */
  name(schedule: ScheduleFields): string;
  /** Weekdays, or Once, tomorrow. */
  days(schedule: ScheduleFields): string;
  level(type: ScheduleType, level: number): string;
  /** Weekdays · Gentle · Skips holidays */
  details(schedule: ScheduleFields): string;
  /** Rings tomorrow at 06:30, in 7 h 20 min */
  outcome(schedule: IdentifiedSchedule): string;
  refusal(refusal: ScheduleRefusal): string;
  list(parts: readonly (string | false | null)[]): string;
}

const STRENGTHS = ['gentle', 'medium', 'strong'] as const;
const CLASH_KEYS = { alarm: 'heatOverAlarm', heater: 'alarmInHeat' } as const;

export function useScheduleWords(): ScheduleWords {
  const mattress = useMattress();
  const now = useNow();
  const { utcOffsets } = mattress;
  const { t } = useTranslation();
  const format = useFormat();
  const today = toWallTime(utcOffsets, now).date;

  const words: ScheduleWords = {
    time: (at) => toWallTime(utcOffsets, at).time,
    day: (at) => format.relativeDay(toWallTime(utcOffsets, at).date, today),
    when: (at) => t('schedules.when', { day: words.day(at), time: words.time(at) }),
    countdown: (at) =>
      at - now < DAY_MS ? format.duration(Math.ceil((at - now) / MINUTE_MS)) : null,
    span: (run) => t('schedules.span', { from: words.time(run.startsAt), to: words.time(run.at) }),
    name: ({ type, time }) => t(`schedules.name.${type}`, { time }),
    days: (schedule) =>
      schedule.onceOn !== null && isActive(schedule, utcOffsets, now)
        ? t('schedules.list.once', { day: format.relativeDay(schedule.onceOn, today) })
        : format.weekdays(schedule.days),
    level: (type, level) =>
      type === 'alarm'
        ? t(`schedules.levels.${STRENGTHS[level - 1]!}`)
        : t('schedules.heatLevel', { level }),
    details(schedule) {
      const { type, time, level, skipHolidays, skipDates } = schedule;
      const start = toTimeOfDay(toMinutes(time) - HEATER_RUN_MIN);
      const clock = today + words.time(now);
      const dates = skipDates.filter((date) => date + time > clock).map(format.dateShort);
      return words.list([
        words.days(schedule),
        type === 'heater' && t('schedules.list.from', { time: start }),
        words.level(type, level),
        skipHolidays && t('schedules.list.skipsHolidays'),
        dates.length > 0 && t('schedules.list.skips', { dates: dates.join(t('common.comma')) }),
      ]);
    },
    outcome(schedule) {
      const next = nextOccurrence([schedule], mattress, now);
      if (!next) return t(schedule.enabled ? 'schedules.editor.paused' : 'schedules.editor.off');
      if (next.type === 'heater') {
        return t('schedules.editor.warms', {
          span: words.span(next),
          day: words.day(next.startsAt),
        });
      }
      const [when, duration] = [words.when(next.at), words.countdown(next.at)];
      return duration
        ? t('schedules.editor.ringsIn', { when, duration })
        : t('schedules.editor.rings', { when });
    },

    refusal(refusal) {
      if (refusal.code === 'schedule_limit') return t('errors.schedule_limit');
      const { code, other } = refusal;
      const key = code === 'schedule_duplicate' ? code : CLASH_KEYS[other.type];
      return t(`schedules.refusal.${key}`, { name: words.name(other), days: words.days(other) });
    },
    list: (parts) => parts.filter(Boolean).join(t('common.separator')),
  };
  return words;
}
