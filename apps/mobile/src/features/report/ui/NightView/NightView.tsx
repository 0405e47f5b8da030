import { shiftDate, mainSession, type LocalDate } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightWeek } from '@/hooks/useNights';
import { DateField } from '@/ui/DateField';
import { EmptyState } from '@/ui/EmptyState';
import { Stepper } from '@/ui/Stepper';

import { clampDate, periodOf } from '../../lib/periods';
import type { ReportRange } from '../../lib/useReportRange';
import { useReportWords } from '../../lib/useReportWords';
import { NightStrip } from '../NightStrip';
import { NightViewSessions } from './-Sessions';

interface INightViewProps {
  date: LocalDate;
  range: ReportRange;
  /** Leaves out the links to Savings and the coach. */
  isReadOnly: boolean;
  onSelect: (date: LocalDate) => void;
}

export function NightView({ date, range, isReadOnly, onSelect }: INightViewProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const query = useNightWeek(periodOf('week', date, range.to).from);
  const week = query.data;
  // While another week loads, the night that was on screen stays there with its own date.
  const [shown, setShown] = useState(date);
  const isLoaded = week !== undefined && clampDate(date, week) === date;
  if (isLoaded && shown !== date) setShown(date);
  if (!week) return <Awaiting query={query} title={t('report.unavailable')} height={520} />;

  const night = isLoaded ? date : clampDate(shown, week);
  const main = mainSession(week.sessions.filter(({ nightOf }) => nightOf === night));
  const openNewest = {
    label: t('report.openNewest', { dates: words.night(range.newestNight, range.lastNight) }),
    onPress: () => onSelect(range.newestNight),
  };

  return (
    <>
      <Stepper
        labels={{ previous: t('report.previous.night'), next: t('report.next.night') }}
        hasPrevious={date > range.from}
        hasNext={date < range.to}
        onStep={(direction) => onSelect(shiftDate(date, direction))}
      >
        <DateField
          variant="inline"
          label={t('report.pickNight')}
          text={words.night(night, range.lastNight)}
          value={night}
          min={range.from}
          max={range.to}
          onChange={onSelect}
        />
      </Stepper>
      <NightStrip week={week} selected={night} first={range.from} onSelect={onSelect} />
      {main ? (
        <NightViewSessions week={week} main={main} isReadOnly={isReadOnly} />
      ) : (
        <EmptyState
          icon="moon"
          title={t(night === range.lastNight ? 'report.noDataLastNight' : 'report.noDataThatNight')}
          message={isReadOnly ? undefined : t('report.noDataHelp')}
          action={night > range.newestNight ? openNewest : undefined}
        />
      )}
    </>
  );
}
