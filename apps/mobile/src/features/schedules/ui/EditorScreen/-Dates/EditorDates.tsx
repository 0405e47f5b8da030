import { DAYS_PER_WEEK, daysBetween, shiftMonth, toWallTime } from '@smart-mattress/domain';
import type { Instant, LocalDate, SchedulePlan, TimeOfDay } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Stepper } from '@/ui/Stepper';

import { listCalendarDays, mondayOf, type CalendarDay } from '../../../lib/calendarDays';
import { CalendarCard } from '../../CalendarCard';
import { DayCell } from '../../DayCell';
import { styles } from './EditorDates.styles';

/** With this month, these hold fewer days than a schedule may have dates. */
const MONTHS_AHEAD = 12;

interface IEditorDatesProps {
  dates: readonly LocalDate[];
  time: TimeOfDay;
  /** The other schedules of this type. Their days are shown faintly, as the rest of the rota. */
  others: SchedulePlan;
  now: Instant;
  onChange: (dates: LocalDate[]) => void;
}

export function EditorDates({
  dates,
  time,
  others,
  now,
  onChange,
}: IEditorDatesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const today = toWallTime(others.calendar.utcOffsets, now).date;
  const month = shiftMonth(today.slice(0, 7), monthsAhead);
  const first = mondayOf(monthsAhead === 0 ? today : `${month}-01`);
  const weeks = Math.ceil(daysBetween(first, `${shiftMonth(month, 1)}-01`) / DAYS_PER_WEEK);

  function cell({ date, runs }: CalendarDay): ReactElement | null {
    if (!date.startsWith(month)) return null;
    const isPicked = dates.includes(date);
    const otherTime = runs.find(({ skip }) => skip === null)?.time;
    return (
      <DayCell
        date={date}
        today={today}
        label={[format.dateWithWeekday(date), otherTime].filter(Boolean).join(' ')}
        isChecked={isPicked}
        time={isPicked ? time : otherTime}
        timeStyle={isPicked ? 'set' : 'faint'}
        ink={isPicked ? palette.inkOnAccent : undefined}
        wash={isPicked ? palette.accent : undefined}
        onPress={() =>
          onChange(isPicked ? dates.filter((other) => other !== date) : [...dates, date].sort())
        }
      />
    );
  }

  return (
    <CalendarCard
      label={format.month(month)}
      firstDate={first}
      cells={listCalendarDays(others, now, first, weeks * DAYS_PER_WEEK).map(cell)}
      header={
        <View style={styles.header}>
          <Stepper
            labels={{
              previous: t('schedules.calendar.earlier'),
              next: t('schedules.calendar.later'),
            }}
            hasPrevious={monthsAhead > 0}
            hasNext={monthsAhead < MONTHS_AHEAD}
            onStep={(direction) => setMonthsAhead(monthsAhead + direction)}
          >
            <AppText variant="section" heading={2} aria-live="polite">
              {format.month(month)}
            </AppText>
          </Stepper>
        </View>
      }
    />
  );
}
