import { DAYS_PER_WEEK, shiftDate, toWallTime } from '@smart-mattress/domain';
import type { Instant, LocalDate, SchedulePlan } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

import {
  firstAlarmOf,
  isPlainWeek,
  listCalendarDays,
  mondayOf,
  type CalendarDay,
} from '../../lib/calendarDays';
import { listMarks, MARK_ICONS } from '../../lib/dayMarks';
import { useAlarmColors } from '../../lib/useAlarmColors';
import { CalendarCard } from '../CalendarCard';
import { DayCell } from '../DayCell';
import { DaySheet } from '../DaySheet';
import { styles } from './ScheduleCalendar.styles';

const PAGE_DAYS = 4 * DAYS_PER_WEEK;
/** A year ahead. */
const LAST_PAGE = 12;

/** The next seven days, or four weeks at a time. A tap on a day opens its runs. */
export function ScheduleCalendar({
  plan,
  now,
}: {
  plan: SchedulePlan;
  now: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useAlarmColors(plan.schedules);
  const [choseWeeks, setChoseWeeks] = useState<boolean | null>(null);
  const [page, setPage] = useState(0);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const showsWeeks = choseWeeks ?? !isPlainWeek(plan, now);
  const today = toWallTime(plan.calendar.utcOffsets, now).date;
  const first = showsWeeks ? shiftDate(mondayOf(today), page * PAGE_DAYS) : today;
  const days = listCalendarDays(plan, now, first, showsWeeks ? PAGE_DAYS : DAYS_PER_WEEK);
  const span = format.dateSpan(first, days.at(-1)!.date);

  const runNames = { alarm: t('schedules.run.alarm'), heater: t('schedules.run.heater') };
  const comma = t('common.comma');

  function describe({ date, isAway, isHoliday, runs }: CalendarDay): string {
    const spokenRuns = runs.map(({ type, time, skip, isMoved }) => {
      const run = `${runNames[type]} ${time}`;
      if (skip) return t('schedules.calendar.skippedRun', { run });
      return isMoved ? t('schedules.calendar.movedRun', { run }) : run;
    });
    const away = isAway && t('schedules.calendar.mark.away');
    const holiday = isHoliday && t('schedules.calendar.mark.holiday');
    return [format.dateWithWeekday(date), away, holiday, ...spokenRuns].filter(Boolean).join(comma);
  }

  function cell(day: CalendarDay): ReactElement {
    const alarm = firstAlarmOf(day);
    const ringing = day.runs.filter(({ type, skip }) => type === 'alarm' && skip === null);
    const color = ringing[0] && colors.get(ringing[0].scheduleId);
    const ringingStyle = alarm?.isMoved ? 'moved' : 'set';
    return (
      <DayCell
        date={day.date}
        today={today}
        label={describe(day)}
        time={alarm?.time}
        timeStyle={alarm?.skip ? 'skipped' : ringingStyle}
        ink={color?.ink}
        wash={color?.wash}
        moreAlarms={Math.max(0, ringing.length - 1)}
        icons={listMarks([day])
          .map((mark) => MARK_ICONS[mark])
          .join(' ')}
        onPress={setOpenDate}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="section" heading={2} style={styles.title}>
        {span}
      </AppText>
      {showsWeeks && (
        <>
          <IconButton
            icon="chevron-left"
            label={t('schedules.calendar.earlier')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('schedules.calendar.later')}
            disabled={page === LAST_PAGE}
            onPress={() => setPage(page + 1)}
          />
        </>
      )}
      <IconButton
        icon={showsWeeks ? 'minimize-2' : 'calendar'}
        label={t(`schedules.calendar.${showsWeeks ? 'showWeek' : 'showWeeks'}`)}
        tone="accent"
        onPress={() => setChoseWeeks(!showsWeeks)}
      />
    </View>
  );

  const legend = (
    <View aria-hidden style={styles.legend}>
      {listMarks(days).map((mark) => (
        <View key={mark} style={styles.legendEntry}>
          <Icon name={MARK_ICONS[mark]} size={12} tone="soft" />
          <AppText variant="axis" tone="soft">
            {t(`schedules.calendar.mark.${mark}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="axis" tone="soft" style={styles.hint}>
        {t('schedules.calendar.hint')}
      </AppText>
    </View>
  );

  return (
    <>
      <CalendarCard
        label={span}
        header={header}
        firstDate={first}
        cells={days.map(cell)}
        footer={legend}
      />
      {openDate && (
        <DaySheet date={openDate} plan={plan} now={now} onClose={() => setOpenDate(null)} />
      )}
    </>
  );
}
