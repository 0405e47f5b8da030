import type { Occurrence } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import { useScheduleWords } from '../../lib/useScheduleWords';
import type { WeekDay } from '../../lib/weekAhead';
import { WeekAheadChart } from './-Chart';
import { useStyles } from './WeekAhead.styles';

export function WeekAhead({ days }: { days: readonly WeekDay[] }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const all = days.flatMap(({ runs }) => runs);
  if (all.length === 0) return null;

  const alarms = all.filter(({ type, skip }) => type === 'alarm' && !skip).length;
  const skipped = all.filter(({ skip }) => skip).length;
  const legend = [
    { key: 'alarms', count: alarms },
    { key: 'warmUps', count: all.length - alarms - skipped },
    { key: 'skipped', count: skipped },
  ] as const;

  const spoken = ({ type, at, skip }: Occurrence): string =>
    `${t(`schedules.week.mark.${type}`)} ${words.time(at)}` +
    (skip ? ` (${t(`schedules.week.skip.${skip}`)})` : '');
  const summary = days.map(({ date, runs }) =>
    t('common.labelled', {
      label: format.dateWithWeekday(date),
      value: runs.map(spoken).join(t('common.comma')) || t('schedules.week.nothing'),
    }),
  );

  return (
    <Card>
      <SectionHeader title={t('schedules.week.title')} inCard />
      <View style={styles.legend}>
        {legend.map(
          ({ key, count }) =>
            count > 0 && (
              <View key={key} style={styles.entry}>
                <View style={[styles.mark, styles[key]]} />
                <AppText variant="note">{t(`schedules.week.${key}`, { count })}</AppText>
              </View>
            ),
        )}
      </View>
      <WeekAheadChart days={days} summary={summary.join('; ')} />
    </Card>
  );
}
