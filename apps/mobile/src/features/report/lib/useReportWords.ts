import type { SessionSummary } from '@smart-mattress/contract';
import {
  HEALTHY_RANGES,
  isByDay,
  morningAfter,
  sessionKindOf,
  toWallTime,
} from '@smart-mattress/domain';
import type { Figures, LocalDate, RangedFigure } from '@smart-mattress/domain';

import { useFormat, useTranslation } from '@/copy';

import { clockSpan, type TimedSession } from './nightClock';

/** From this length on, two clock times no longer show how long a session was. */
const LONG_SESSION_MIN = 16 * 60;

interface ReportWords {
  /** A duration, a percentage, or a count, which has one decimal when it is an average. */
  figure(name: keyof Figures, value: number | null, isAverage?: boolean): string;
  /** A figure's healthy range: 7–9 h, 85% or more. */
  range(name: RangedFigure): string;
  /** 23:05–07:13, of some epochs or of the whole session. */
  span(session: TimedSession, start?: number, end?: number): string;
  /** Sleep, Day sleep, Nap and so on. */
  kind(session: SessionSummary): string;
  /** A session's times, with its date unless it is an ordinary night's sleep. */
  when(session: SessionSummary): string;
  /** As `when`, and with its kind if it has the date. */
  title(session: SessionSummary): string;
  /** With the year, unless it is that of the morning after `lastNight`. */
  dates(from: LocalDate, to: LocalDate, lastNight: LocalDate): string;
  points(points: number | null, isProvisional?: boolean): string;
}

function isOvernightSleep(session: SessionSummary): boolean {
  const { date, time } = toWallTime(session.utcOffsets, Date.parse(session.inBedAt));
  const startsInTheMorning = date > session.nightOf && time >= '06:00';
  return sessionKindOf(session) === 'sleep' && !isByDay(session) && !startsInTheMorning;
}

export function useReportWords(): ReportWords {
  const format = useFormat();
  const { t } = useTranslation();
  const words: ReportWords = {
    figure(name, value, isAverage) {
      if (value === null) return t('report.notKnown');
      if (name.endsWith('Min')) return format.duration(value);
      if (name === 'cycles' || name === 'awakenings')
        return format.number(value, isAverage ? 1 : 0);
      return t('report.percent', { value: Math.round(value) });
    },
    range(name) {
      const { low, high } = HEALTHY_RANGES[name];
      const unit = name === 'asleepMin' ? 60 : 1;
      return t(`report.ranges.${name}`, { low: low / unit, high: high / unit });
    },
    span: (...span) => t('common.span', clockSpan(...span)),
    kind(session) {
      const kind = sessionKindOf(session);
      return t(`report.kinds.${kind === 'sleep' && isByDay(session) ? 'daySleep' : kind}`);
    },
    when(session) {
      const isLong = session.inBedMin >= LONG_SESSION_MIN;
      if (isOvernightSleep(session) && !isLong) return words.span(session);
      const dated = (instant: string): string => {
        const { date, time } = toWallTime(session.utcOffsets, Date.parse(instant));
        return t('report.dated', { date: format.dateShort(date), time });
      };
      const to = isLong ? dated(session.outOfBedAt) : clockSpan(session).to;
      return t('common.span', { from: dated(session.inBedAt), to });
    },
    title: (session) =>
      format.list(!isOvernightSleep(session) && words.kind(session), words.when(session)),
    dates: (from, to, lastNight) => format.datesSeenFrom(from, to, morningAfter(lastNight)),
    points(count, isProvisional) {
      if (count === null) return t('report.notScored');
      if (isProvisional) return t('report.pointsForNow', { count });
      return count === 0 ? t('report.noPoints') : t('report.pointsSaved', { count });
    },
  };
  return words;
}
