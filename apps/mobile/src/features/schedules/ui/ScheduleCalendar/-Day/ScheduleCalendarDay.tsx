import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import type { AlarmColor } from '@/theme/alarmColors';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { firstAlarmOf, type CalendarDay } from '../../../lib/calendarDays';
import { listMarks, MARK_ICONS } from '../../../lib/dayMarks';
import { DayCell, MAX_TEXT_GROWTH } from '../../DayCell';
import { styles } from '../ScheduleCalendar.styles';

interface IScheduleCalendarDayProps {
  day: CalendarDay;
  today: string;
  colors: ReadonlyMap<string, AlarmColor>;
  onPress: () => void;
}

export function ScheduleCalendarDay(props: IScheduleCalendarDayProps): ReactElement {
  const { day, today, colors, onPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { date, runs } = day;
  const alarm = firstAlarmOf(day);
  const rings = alarm?.skip === null;
  const moreAlarms = runs.filter(({ type, skip }) => type === 'alarm' && !skip).length - 1;
  const marks = listMarks([day]);
  const ringingStyle = alarm?.isMoved ? 'moved' : 'set';

  const spoken = [
    ...marks.flatMap((mark) =>
      mark === 'away' || mark === 'holiday' ? t(`schedules.calendar.mark.${mark}`) : [],
    ),
    ...runs.map(({ type, time, skip, isMoved }) => {
      const run = `${t(`schedules.run.${type}`)} ${time}`;
      if (skip) return t('schedules.calendar.skippedRun', { run });
      return isMoved ? t('schedules.calendar.movedRun', { run }) : run;
    }),
  ];

  return (
    <DayCell
      aria-label={[format.dateWithWeekday(date), ...spoken].join(t('common.comma'))}
      date={date}
      isToday={date === today}
      disabled={date < today}
      time={alarm?.time}
      timeStyle={rings ? ringingStyle : 'skipped'}
      color={rings ? colors.get(alarm.scheduleId) : undefined}
      onPress={onPress}
    >
      {(moreAlarms > 0 || marks.length > 0) && (
        <View style={styles.marks}>
          {moreAlarms > 0 && (
            <AppText variant="axis" maxFontSizeMultiplier={MAX_TEXT_GROWTH}>
              +{moreAlarms}
            </AppText>
          )}
          {marks.map((mark) => (
            <Icon key={mark} name={MARK_ICONS[mark]} size={12} tone="soft" />
          ))}
        </View>
      )}
    </DayCell>
  );
}
