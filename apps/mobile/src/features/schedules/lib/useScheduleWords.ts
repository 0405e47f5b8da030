import {
  DAY_MS,
  HEATER_RUN_MIN,
  isRunAhead,
  isSpent,
  listExceptions,
  MINUTE_MS,
  NEW_SCHEDULE_ID,
  nextOccurrence,
  repeatOf,
  startOf,
  toMinutes,
  toTimeOfDay,
  toWallTime,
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
  /** 7 h 20 min, kept on one line; null when it is a day or more away. */
  countdown(at: Instant): string | null;
  /** 06:30 alarm */
  name(schedule: Pick<ScheduleFields, 'type' | 'time'>): string;
  /** Weekdays; 9 dates, until 5 Feb; or Once, tomorrow. */
  days(schedule: ScheduleFields): string;
  level(type: ScheduleType, level: number): string;
  /** Gentle · 20 min window · Skips holidays */
  options(schedule: ScheduleFields): string;
  /** Skips 12 Jan, or Moved to 12 Jan at 05:30. */
  exception(run: Occurrence): string;
  /** The first few of those, or '' when there are none. */
  exceptions(schedule: ScheduleFields): string;
  /** Work · Weekdays · Gentle */
  details(schedule: ScheduleFields): string;
  /** Set for tomorrow at 06:30, in 7 h 20 min. It does not claim that the mattress has it. */
  setFor(type: ScheduleType, at: Instant): string;
  /** `setFor` its next run, or why there is none. */
  outcome(schedule: ScheduleFields): string;
  refusal(refusal: ScheduleRefusal): string;
}

const STRENGTHS = ['gentle', 'medium', 'strong'] as const;
const CLASH_KEYS = { alarm: 'heatOverAlarm', heater: 'alarmInHeat' } as const;
/** A row names this many skips and moves, and counts the rest. */
const NAMED_EXCEPTIONS = 2;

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
      at - now < DAY_MS
        ? format.duration(Math.ceil((at - now) / MINUTE_MS)).replace(' ', '\u00a0')
        : null,
    name: ({ type, time }) => t(`schedules.name.${type}`, { time }),
    days(schedule) {
      const { days, dates, onceOn } = schedule;
      if (repeatOf(schedule) === 'dates') {
        const next = dates.findIndex((date) => isRunAhead(schedule, date, utcOffsets, now));
        const last = format.dateShort(dates.at(-1)!);
        if (next < 0) return t('schedules.list.noDatesLeft');
        return t('schedules.list.dates', { count: dates.length - next, last });
      }
      return onceOn !== null && !isSpent(schedule, utcOffsets, now)
        ? t('schedules.list.once', { day: format.relativeDay(onceOn, today) })
        : format.weekdays(days);
    },
    level: (type, level) =>
      type === 'alarm'
        ? t(`schedules.levels.${STRENGTHS[level - 1]!}`)
        : t('schedules.heatLevel', { level }),
    options: ({ type, level, wakeWindowMin, skipHolidays }) =>
      format.list(
        words.level(type, level),
        wakeWindowMin > 0 && t('schedules.list.window', { minutes: wakeWindowMin }),
        skipHolidays && t('schedules.list.skipsHolidays'),
      ),
    exception: ({ skip, landsOn, time }) =>
      skip
        ? t('schedules.list.skips', { date: format.dateShort(landsOn) })
        : t('schedules.list.moved', { date: format.dateShort(landsOn), time }),
    exceptions(schedule) {
      const runs = listExceptions({ ...schedule, id: NEW_SCHEDULE_ID }, mattress, now);
      const unnamed = runs.length - NAMED_EXCEPTIONS;
      return format.list(
        ...runs.slice(0, NAMED_EXCEPTIONS).map(words.exception),
        unnamed > 0 && t('schedules.list.moreChanges', { count: unnamed }),
      );
    },
    details(schedule) {
      const start = toTimeOfDay(toMinutes(schedule.time) - HEATER_RUN_MIN);
      return format.list(
        schedule.label,
        words.days(schedule),
        schedule.type === 'heater' && t('schedules.list.from', { time: start }),
        words.options(schedule),
      );
    },
    setFor(type, at) {
      if (type === 'heater') {
        const from = Math.max(now, startOf(type, at));
        const span = t('common.span', { from: words.time(from), to: words.time(at) });
        return t('schedules.setToWarm', { span, day: words.day(from) });
      }
      const [when, duration] = [words.when(at), words.countdown(at)];
      return duration
        ? t('schedules.setForIn', { when, duration })
        : t('schedules.setFor', { when });
    },
    outcome(fields) {
      const schedules = [{ ...fields, id: NEW_SCHEDULE_ID }];
      const next = nextOccurrence(schedules, mattress, now);
      if (next) return words.setFor(next.type, next.at);
      if (!fields.enabled) return t('schedules.editor.off');
      const isPaused = nextOccurrence(schedules, { ...mattress, away: null }, now) !== null;
      return t(isPaused ? 'schedules.editor.paused' : 'schedules.editor.allSkipped');
    },
    refusal(refusal) {
      if (refusal.code === 'schedule_limit') return t('errors.schedule_limit');
      const { code, other, otherRun } = refusal;
      const key = code === 'schedule_duplicate' ? code : CLASH_KEYS[other.type];
      return t(`schedules.refusal.${key}`, {
        name: words.name(otherRun ?? other),
        days: otherRun ? format.dateWithWeekday(otherRun.landsOn) : words.days(other),
      });
    },
  };
  return words;
}
