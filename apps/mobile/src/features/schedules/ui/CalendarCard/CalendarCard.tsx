import { DAYS_PER_WEEK, weekdayOf, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormat } from '@/copy';
import { SPACE, TAP_SIZE } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { GRID_INSET, styles } from './CalendarCard.styles';

/** Seven days a thumb wide each, inside the card's border. */
const FULL_WIDTH = DAYS_PER_WEEK * TAP_SIZE + 2 * (GRID_INSET + 1);

interface ICalendarCardProps {
  /** Names the days for screen readers. */
  label: string;
  header: ReactNode;
  firstDate: LocalDate;
  /** One for each day from `firstDate` on, in whole weeks. */
  cells: readonly ReactNode[];
  footer?: ReactNode;
}

/** Days in rows of seven. On a narrow phone the card takes the gutters, to keep the days wide. */
export function CalendarCard(props: ICalendarCardProps): ReactElement {
  const { label, header, firstDate, cells, footer } = props;
  const format = useFormat();
  const margin = (useWindowDimensions().width - FULL_WIDTH) / 2;
  const columns = [...Array(DAYS_PER_WEEK).keys()];
  const weeks = [...Array(cells.length / DAYS_PER_WEEK).keys()];
  const overhang = { marginHorizontal: Math.min(0, margin - SPACE.gutter) };
  return (
    <Card style={[styles.card, margin < 0 ? styles.edgeToEdge : overhang]}>
      <View style={styles.header}>{header}</View>
      <View aria-hidden style={styles.week}>
        {columns.map((column) => (
          <AppText key={column} variant="axis" tone="soft" centered style={styles.column}>
            {format.weekday((weekdayOf(firstDate) + column) % DAYS_PER_WEEK, 'narrow')}
          </AppText>
        ))}
      </View>
      <View role="group" aria-label={label} testID="calendar-days">
        {weeks.map((week) => (
          <View key={week} style={styles.week}>
            {columns.map((column) => (
              <View key={column} style={styles.column}>
                {cells[week * DAYS_PER_WEEK + column]}
              </View>
            ))}
          </View>
        ))}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}
