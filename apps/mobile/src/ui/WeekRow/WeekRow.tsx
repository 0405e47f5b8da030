import { DAYS_PER_WEEK } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACE, TAP_SIZE } from '@/theme';

import { WeekRowDay } from './-Day';
import { INSET, useStyles } from './WeekRow.styles';
import type { IWeekDay } from './WeekRow.typings';

const FULL_WIDTH = DAYS_PER_WEEK * TAP_SIZE;
/** How far the row may reach into the gutter before it takes two lines instead. */
const MAX_OVERHANG = SPACE.block;

interface IWeekRowProps {
  /** Names the row for screen readers. */
  label: string;
  /** One of the tabs is selected, or any number of the checkboxes. */
  role: 'tab' | 'checkbox';
  days: readonly IWeekDay[];
  /** Indexes into `days`. */
  selected: readonly number[];
  onPress: (index: number) => void;
}

/** Seven days side by side, each a thumb wide, or in two lines on a phone too narrow for that. */
export function WeekRow({ label, role, days, selected, onPress }: IWeekRowProps): ReactElement {
  const styles = useStyles();
  const overhang = Math.max(INSET, (FULL_WIDTH - useWindowDimensions().width) / 2 + SPACE.gutter);
  const fits = overhang <= MAX_OVERHANG;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'group'}
      aria-label={label}
      style={[styles.row, { marginHorizontal: fits ? -overhang : -INSET }]}
    >
      {days.map((day, index) => (
        <WeekRowDay
          key={index}
          {...day}
          role={role}
          isSelected={selected.includes(index)}
          isOnOneLine={fits}
          index={index}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
