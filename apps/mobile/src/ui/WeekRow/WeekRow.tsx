import { DAYS_PER_WEEK } from '@smart-mattress/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACE, TAP_SIZE } from '@/theme';

import { Tappable, type ITappableProps } from '../Tappable';
import { INSET, useStyles } from './WeekRow.styles';

const FULL_WIDTH = DAYS_PER_WEEK * TAP_SIZE;
/** How far the row may reach into the gutter before it takes two lines instead. */
const MOST_REACH = SPACE.md;

interface IWeekDay extends Omit<ITappableProps, 'children' | 'style'> {
  isSelected: boolean;
  content: ReactNode;
}

interface IWeekRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  days: readonly IWeekDay[];
}

/** Seven days side by side, each a thumb wide, or in two lines on a phone too narrow for that. */
export function WeekRow({ days, ...group }: IWeekRowProps): ReactElement {
  const styles = useStyles();
  const reach = Math.max(INSET, (FULL_WIDTH - useWindowDimensions().width) / 2 + SPACE.gutter);
  const fits = reach <= MOST_REACH;
  return (
    <View style={[styles.row, { marginHorizontal: fits ? -reach : -INSET }]} {...group}>
      {days.map(({ isSelected, content, ...tappable }, index) => (
        <Tappable
          key={index}
          style={[styles.day, fits ? styles.ofSeven : styles.ofFour]}
          {...tappable}
        >
          <View style={[styles.face, isSelected && styles.selected]}>{content}</View>
        </Tappable>
      ))}
    </View>
  );
}
