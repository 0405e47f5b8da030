import { DAYS_PER_WEEK, weekdayOf, type StampDay } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { useStyles } from './StampGrid.styles';

/** Whole weeks of days. Hidden from screen readers: the text beside it gives the count. */
export function StampGrid({ days }: { days: readonly StampDay[] }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={styles.grid}>
      {days.slice(0, DAYS_PER_WEEK).map((first, column) => (
        <View key={first.date} style={styles.column}>
          <AppText variant="axis" tone="soft">
            {format.weekday(weekdayOf(first.date), 'narrow')}
          </AppText>
          {days
            .filter((_, index) => index % DAYS_PER_WEEK === column)
            .map(({ date, target, isStamped }) => (
              <View
                key={date}
                style={[styles.place, !target && styles.uncounted, isStamped && styles.stamp]}
              >
                {isStamped && <Icon name="sun" size={18} tone="good" />}
              </View>
            ))}
        </View>
      ))}
    </View>
  );
}
