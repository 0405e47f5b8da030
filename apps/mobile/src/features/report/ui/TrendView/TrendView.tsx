import { averageNights, shiftDate, summarisePeriod, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNights } from '@/hooks/useNights';
import { useSleepGoal } from '@/hooks/useSleepGoal';
import { AppText } from '@/ui/AppText';
import { Deferred } from '@/ui/Deferred';
import { EmptyState } from '@/ui/EmptyState';
import { Stepper } from '@/ui/Stepper';

import { datesOf, periodOf, type PeriodKind } from '../../lib/periods';
import { slotsOf } from '../../lib/slotsOf';
import type { ReportRange } from '../../lib/useReportRange';
import { useReportWords } from '../../lib/useReportWords';
import { BedtimeBars } from '../BedtimeBars';
import { FigureRows } from '../FigureRows';
import { Fold } from '../Fold';
import { RatingTrend } from '../RatingTrend';
import { ScoreTrend } from '../ScoreTrend';
import { SleptTrend } from '../SleptTrend';
import { TrendViewNights } from './-Nights';

const AVERAGES = ['asleepMin', 'efficiency', 'onsetMin', 'deepMin', 'awakenings'] as const;

interface ITrendViewProps {
  kind: PeriodKind;
  /** The period that holds this night is shown. */
  date: LocalDate;
  range: ReportRange;
  /** Gets a night of the period to show instead. */
  onStep: (date: LocalDate) => void;
  onOpen: (date: LocalDate) => void;
}

export function TrendView({ kind, date, range, onStep, onOpen }: ITrendViewProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const goalMin = useSleepGoal();
  // An evening nap opens the coming night, which must not push a slept one out of the week.
  const last = range.to < range.lastNight ? range.to : range.lastNight;
  const wanted = periodOf(kind, date < last ? date : last, last);
  const query = useNights(periodOf(kind, shiftDate(wanted.from, -1), last).from, wanted.to);
  if (!query.data) return <Awaiting query={query} title={t('report.unavailable')} height={520} />;

  // Uses the answer's dates: while a new period loads, the query still holds the previous one.
  const { to, nights } = query.data;
  const period = periodOf(kind, to, to);
  const slots = slotsOf(period, nights);
  const summary = summarisePeriod(slots, goalMin);
  const before = averageNights(nights.filter(({ nightOf }) => nightOf < period.from));

  /** Goes to the middle of the next period, so that the other tab opens inside it. */
  function step(direction: -1 | 1): void {
    const beside = shiftDate(direction < 0 ? wanted.from : wanted.to, direction);
    const dates = datesOf(periodOf(kind, beside, last));
    onStep(dates.includes(last) ? last : dates[Math.floor(dates.length / 2)]!);
  }

  return (
    <>
      <Stepper
        labels={{ previous: t(`report.previous.${kind}`), next: t(`report.next.${kind}`) }}
        hasPrevious={wanted.from > range.from}
        hasNext={wanted.to < last}
        onStep={step}
      >
        <AppText tone="soft" centered aria-live="polite">
          {kind === 'month' ? format.month(to) : words.dates(period.from, to, range.lastNight)}
        </AppText>
      </Stepper>
      {summary ? (
        <>
          <AppText variant="headline" heading={2}>
            {t(`report.trend.patterns.${summary.pattern}`)}
          </AppText>
          <SleptTrend slots={slots} summary={summary} goalMin={goalMin} onOpen={onOpen} />
          <ScoreTrend kind={kind} slots={slots} summary={summary} before={before} onOpen={onOpen} />
          <BedtimeBars slots={slots} summary={summary} onOpen={onOpen} />
        </>
      ) : (
        <EmptyState icon="moon" title={t('report.trend.none')} />
      )}
      <RatingTrend slots={slots} onOpen={onOpen} />
      {summary && (
        <Fold
          title={
            summary.averages.nights === 1
              ? t('report.trend.oneNight')
              : t('report.trend.averages', { nights: summary.averages.nights })
          }
        >
          <FigureRows
            names={AVERAGES}
            figures={summary.averages}
            isAverage
            compared={before}
            describeCompared={(value) => t(`report.trend.was.${kind}`, { value })}
          />
        </Fold>
      )}
      <Deferred>
        <TrendViewNights slots={slots} onOpen={onOpen} />
      </Deferred>
    </>
  );
}
