import { shiftDate, type LocalDate, type Measure } from '@smart-mattress/domain';

import { useFormat, useTranslation } from '@/copy';

import { clockSpan, type TimedSession } from './nightClock';

interface ReportWords {
  /** A duration, or a count with one decimal when it is an average. */
  measure(measure: Measure, value: number, isAverage?: boolean): string;
  /** 23:05–07:13, of some epochs or of the whole session. */
  span(session: TimedSession, start?: number, end?: number): string;
  /** With the year, unless it is that of the morning after `lastNight`. */
  dates(from: LocalDate, to: LocalDate, lastNight: LocalDate): string;
  night(date: LocalDate, lastNight: LocalDate): string;
  points(points: number | null): string;
}

export function useReportWords(): ReportWords {
  const format = useFormat();
  const { t } = useTranslation();
  const words: ReportWords = {
    measure: (measure, value, isAverage) =>
      measure.endsWith('Min') ? format.duration(value) : format.number(value, isAverage ? 1 : 0),
    span: (...span) => t('report.span', clockSpan(...span)),
    dates: (from, to, lastNight) => format.datesSeenFrom(from, to, shiftDate(lastNight, 1)),
    night(date, lastNight) {
      const dates = words.dates(date, shiftDate(date, 1), lastNight);
      return date === lastNight ? t('report.lastNight', { dates }) : dates;
    },
    points(points) {
      if (points === null) return t('report.notScored');
      return points === 0 ? t('report.noPoints') : t('report.pointsSaved', { count: points });
    },
  };
  return words;
}
