import type { LocalDate, TimeOfDay } from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { AlarmColor } from '@/theme/alarmColors';
import { AppText } from '@/ui/AppText';
import { Tappable, type ITappableProps } from '@/ui/Tappable';

import { MAX_TEXT_GROWTH, useStyles } from './DayCell.styles';

interface IDayCellProps extends Omit<ITappableProps, 'children' | 'style'> {
  date: LocalDate;
  isToday: boolean;
  time?: TimeOfDay;
  /** A moved time is underlined, and a skipped one struck through. */
  timeStyle?: 'set' | 'moved' | 'skipped' | 'faint';
  color?: AlarmColor;
  /** Small marks under the time. */
  children?: ReactNode;
}

export function DayCell(props: IDayCellProps): ReactElement {
  const { date, isToday, time, timeStyle = 'set', color, children, ...tappable } = props;
  const styles = useStyles();
  const ink = color && { color: color.ink };
  return (
    <View style={styles.cell}>
      <Tappable style={styles.target} {...tappable}>
        <View
          style={[styles.face, color && { backgroundColor: color.wash }, isToday && styles.today]}
        >
          <AppText variant="note" maxFontSizeMultiplier={MAX_TEXT_GROWTH} style={ink}>
            {Number(date.slice(8))}
          </AppText>
        </View>
      </Tappable>
      {/* Over the button and not in it, so that voice control knows a day by its number alone. */}
      <View aria-hidden style={styles.contents}>
        {time !== undefined && (
          <AppText
            variant="axis"
            tone="soft"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TEXT_GROWTH}
            style={[styles[timeStyle], ink]}
          >
            {time}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}
