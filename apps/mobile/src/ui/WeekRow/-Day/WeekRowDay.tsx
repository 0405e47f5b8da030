import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../AppText';
import { Tappable } from '../../Tappable';
import { useStyles } from '../WeekRow.styles';
import type { IWeekDay } from '../WeekRow.typings';

interface IWeekRowDayProps extends IWeekDay {
  role: 'tab' | 'checkbox';
  index: number;
  isSelected: boolean;
  isOnOneLine: boolean;
  onPress: (index: number) => void;
}

/** The cell is no wider with large text. */
const MAX_GROWTH = { heading: 1.2, text: 1.4 };

export function WeekRowDay(props: IWeekRowDayProps): ReactElement {
  const { role, label, heading, text, disabled, index, isSelected, isOnOneLine, onPress } = props;
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress(index)}
      style={[styles.day, isOnOneLine ? styles.ofSeven : styles.ofFour]}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        {heading !== undefined && (
          <AppText
            variant="axis"
            tone={isSelected ? 'accent' : 'soft'}
            maxFontSizeMultiplier={MAX_GROWTH.heading}
          >
            {heading}
          </AppText>
        )}
        <AppText
          variant={isSelected || heading !== undefined ? 'sentenceStrong' : 'sentence'}
          tone={isSelected ? 'accent' : 'ink'}
          maxFontSizeMultiplier={MAX_GROWTH.text}
        >
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}
