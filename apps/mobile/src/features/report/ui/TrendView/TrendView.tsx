import {
  shiftDate,
  averagesOf,
  type Averages,
  type LocalDate,
  type Measure,
} from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNights } from '@/hooks/useNights';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';
import { StatGrid, StatTile } from '@/ui/StatTile';
import { Stepper } from '@/ui/Stepper';

import { clampDate, periodOf, type PeriodKind } from '../../lib/periods';
import { slotsOf } from '../../lib/slotsOf';
import type { ReportRange } from '../../lib/useReportRange';
import { useReportWords } from '../../lib/useReportWords';
import { BedtimeBars } from '../BedtimeBars';
import { ScoreTrend } from '../ScoreTrend';
import { TrendViewNights } from './-Nights';

const MEASURES: Measure[] = ['asleepMin', 'deepMin', 'onsetMin', 'awakenings'];

interface ITrendViewProps {
  kind: PeriodKind;
  /** It starts on the period that holds this night. */
  startDate: LocalDate;
  range: ReportRange;
  onOpen: (date: LocalDate) => void;
}

export function TrendView({ kind, startDate, range, onOpen }: ITrendViewProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const [steppedTo, setSteppedTo] = useState<LocalDate>();
  const wanted = periodOf(kind, clampDate(steppedTo ?? startDate, range), range.to);
  const query = useNights(periodOf(kind, shiftDate(wanted.from, -1), range.to).from, wanted.to);
  if (!query.data) return <Awaiting query={query} title={t('report.unavailable')} height={520} />;

  // Uses the answer's dates: while a new period loads, the query still holds the previous one.
  const { to, nights } = query.data;
  const sessions = nights.flatMap((night) => night.sessions);
  const period = periodOf(kind, to, to);
  const slots = slotsOf(period, sessions);
  const now = averagesOf(sessions.filter(({ nightOf }) => nightOf >= period.from));
  const before = averagesOf(sessions.filter(({ nightOf }) => nightOf < period.from));

  function compare(current: Averages, earlier: Averages): string {
    const change = Math.round(current.score) - Math.round(earlier.score);
    const parts = { change: Math.abs(change), before: t(`report.trend.before.${kind}`) };
    if (change === 0) return t('report.trend.level', parts);
    return t(change > 0 ? 'report.trend.higher' : 'report.trend.lower', parts);
  }

  return (
    <>
      <Stepper
        labels={{ previous: t(`report.previous.${kind}`), next: t(`report.next.${kind}`) }}
        hasPrevious={wanted.from > range.from}
        hasNext={wanted.to < range.to}
        onStep={(direction) =>
          setSteppedTo(shiftDate(direction < 0 ? wanted.from : wanted.to, direction))
        }
      >
        <AppText tone="soft" centered aria-live="polite">
          {kind === 'month' ? format.month(to) : words.dates(period.from, to, range.lastNight)}
        </AppText>
      </Stepper>
      {now ? (
        <>
          <AppText variant="headline" heading={2}>
            {t('report.trend.average', { score: Math.round(now.score) })}
          </AppText>
          <ScoreTrend
            slots={slots}
            comparison={before ? compare(now, before) : undefined}
            onOpen={onOpen}
          />
          <BedtimeBars slots={slots} onOpen={onOpen} />
          <SectionHeader
            title={t('report.trend.averages')}
            note={t('report.trend.nights', { count: now.nights })}
          />
          <StatGrid>
            {MEASURES.map((measure) => (
              <StatTile
                key={measure}
                label={t(`report.measures.${measure}`)}
                value={words.measure(measure, now[measure], true)}
                note={
                  before
                    ? t(`report.trend.was.${kind}`, {
                        value: words.measure(measure, before[measure], true),
                      })
                    : undefined
                }
              />
            ))}
          </StatGrid>
        </>
      ) : (
        <EmptyState icon="moon" title={t('report.trend.none')} />
      )}
      <TrendViewNights slots={slots} onOpen={onOpen} />
    </>
  );
}
