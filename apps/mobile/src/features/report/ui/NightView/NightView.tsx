import { isByDay, morningAfter, shiftDate, type LocalDate } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightWeek } from '@/hooks/useNights';
import { DateField } from '@/ui/DateField';
import { Stepper } from '@/ui/Stepper';

import { clampDate, periodOf } from '../../lib/periods';
import { nightOn, slotsOf } from '../../lib/slotsOf';
import { splitAtDates } from '../../lib/splitAtDates';
import type { ReportRange } from '../../lib/useReportRange';
import { useReportWords } from '../../lib/useReportWords';
import { NightStrip } from '../NightStrip';
import { NightViewEmpty } from './-Empty';
import { NightViewReport } from './-Report';

interface INightViewProps {
  date: LocalDate;
  range: ReportRange;
  onSelect: (date: LocalDate) => void;
  /** Goes to a screen of the drawer. Without it the report has no links, and changes nothing. */
  onLeave?: (link: string, night: LocalDate) => void;
}

export function NightView({ date, range, onSelect, onLeave }: INightViewProps): ReactElement {
  const words = useReportWords();
  const format = useFormat();
  const { t } = useTranslation();
  const query = useNightWeek(periodOf('week', date, range.to).from);
  const week = query.data;
  // While another week loads, the night that was on screen stays there with its own date.
  const [shown, setShown] = useState(date);
  const isLoaded = week !== undefined && clampDate(date, week) === date;
  if (isLoaded && shown !== date) setShown(date);
  if (!week) return <Awaiting query={query} title={t('report.unavailable')} height={520} />;

  const night = nightOn(isLoaded ? date : clampDate(shown, week), week.nights);
  const { nightOf, main } = night;
  const datesOf = (one: LocalDate): string => words.dates(one, morningAfter(one), range.lastNight);
  const isLastNight = nightOf === range.lastNight;
  // Naps and a day sleep are not called last night.
  const isOvernight = main ? !isByDay(main) : night.naps.length === 0;
  const name = format.list(
    isLastNight && t(isOvernight ? 'report.lastNight' : 'report.latest'),
    datesOf(nightOf),
  );
  const openNewest = {
    label: t('report.openNewest', { dates: datesOf(range.newestNight) }),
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
          text={splitAtDates(name)}
          value={nightOf}
          min={range.from}
          max={range.to}
          onChange={onSelect}
        />
      </Stepper>
      <NightStrip
        nights={slotsOf(week, week.nights)}
        selected={nightOf}
        first={range.from}
        onSelect={onSelect}
      />
      {night.sessions.length > 0 ? (
        <NightViewReport
          night={night}
          week={week}
          onLeave={onLeave && ((link) => onLeave(link, nightOf))}
        />
      ) : (
        <NightViewEmpty
          date={nightOf}
          rating={night.rating}
          isLastNight={isLastNight}
          isReadOnly={!onLeave}
          action={nightOf > range.newestNight ? openNewest : undefined}
        />
      )}
    </>
  );
}
