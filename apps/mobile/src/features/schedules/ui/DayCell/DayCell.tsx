import type { LocalDate, TimeOfDay } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { useStyles } from './DayCell.styles';

/** A day is no wider with large text. */
const MAX_TEXT_GROWTH = 1.2;

/** None is an object or an array, so that a day which has not changed is not drawn again. */
interface IDayCellProps {
  date: LocalDate;
  today: LocalDate;
  /** All that the day shows, for screen readers. */
  label: string;
  time?: TimeOfDay;
  /** A moved time is underlined, and a skipped one struck through. */
  timeStyle: 'set' | 'moved' | 'skipped' | 'faint';
  ink?: string;
  wash?: string;
  moreAlarms?: number;
  /** The names of the icons under the time, separated by spaces. */
  icons?: string;
  /** Makes it a checkbox. */
  isChecked?: boolean;
  onPress: (date: LocalDate) => void;
}

export function DayCell(props: IDayCellProps): ReactElement {
  const { date, today, label, time, timeStyle, ink, wash, moreAlarms, icons, isChecked, onPress } =
    props;
  const styles = useStyles();
  const inkStyle = ink !== undefined && { color: ink };
  return (
    <>
      <Tappable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={isChecked}
        disabled={date < today}
        onPress={() => onPress(date)}
        style={styles.target}
      >
        <AppText
          variant="note"
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
          style={[styles.face, { backgroundColor: wash }, date === today && styles.today, inkStyle]}
        >
          {Number(date.slice(8))}
        </AppText>
      </Tappable>
      {/* Over the button and not in it, so that voice control knows a day by its number alone. */}
      <View aria-hidden style={styles.contents}>
        {time !== undefined && (
          <AppText
            variant="axis"
            tone="soft"
            maxFontSizeMultiplier={MAX_TEXT_GROWTH}
            style={[styles.time, styles[timeStyle], inkStyle]}
          >
            {time}
          </AppText>
        )}
        {moreAlarms ? (
          <AppText variant="axis" maxFontSizeMultiplier={MAX_TEXT_GROWTH}>
            +{moreAlarms}
          </AppText>
        ) : null}
        {icons
          ? icons
              .split(' ')
              .map((name) => <Icon key={name} name={name as IconName} size={12} tone="soft" />)
          : null}
      </View>
    </>
  );
}
