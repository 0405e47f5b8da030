import { shiftDate, daysBetween, weekdayOf, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import type { NightWeek } from '@/hooks/useNights';
import { WeekRow } from '@/ui/WeekRow';

import { slotsOf } from '../../lib/slotsOf';

interface INightStripProps {
  week: NightWeek;
  selected: LocalDate;
  /** Dates before this one cannot be chosen. */
  first: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function NightStrip({ week, selected, first, onSelect }: INightStripProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();

  const days = slotsOf(week, week.sessions).map(({ date, session }) => {
    const score = session?.score ?? null;
    const value =
      score === null
        ? t(session ? 'report.notScored' : 'report.noData')
        : t('report.stripScore', { score });
    const weekday = format.weekday(weekdayOf(date));
    return {
      label: t('report.stripCell', { date: format.dateShort(date), weekday, value }),
      heading: weekday,
      text: String(score ?? (session ? '○' : '–')),
      disabled: date < first,
    };
  });

  return (
    <WeekRow
      label={t('report.strip')}
      role="tab"
      days={days}
      selected={[daysBetween(week.from, selected)]}
      onPress={(index) => onSelect(shiftDate(week.from, index))}
    />
  );
}
