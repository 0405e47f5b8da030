import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, WASHES } from '@/theme';

import { AppText } from '../../AppText';
import { Tappable } from '../../Tappable';
import { useStyles } from '../WeekRow.styles';
import type { IWeekDay } from '../WeekRow.typings';

interface IWeekRowDayProps extends IWeekDay {
  role: 'tab' | 'checkbox';
  isSelected: boolean;
  isOnOneLine: boolean;
  index: number;
  onPress: (index: number) => void;
}

/** The cell keeps its width, so its text may grow only this much. */
const MAX_FONT_SCALE = { heading: 1.2, text: 1.4 };

export function WeekRowDay(props: IWeekRowDayProps): ReactElement {
  const { label, heading, text, note, tone, disabled } = props;
  const { role, isSelected, isOnOneLine, index, onPress } = props;
  const styles = useStyles();
  const palette = usePalette();
  const wash = tone && palette[WASHES[tone]];
  const isChecked = isSelected && role === 'checkbox';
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
      <View
        style={[
          styles.face,
          heading !== undefined && styles.headed,
          wash !== undefined && { backgroundColor: wash, borderColor: wash },
          isSelected && (isChecked ? styles.checked : styles.current),
        ]}
      >
        {heading !== undefined && (
          <AppText
            variant="axis"
            tone={isChecked ? 'accent' : (tone ?? 'soft')}
            maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
          >
            {heading}
          </AppText>
        )}
        <AppText
          variant={isSelected || heading !== undefined ? 'sentenceStrong' : 'sentence'}
          tone={isChecked ? 'accent' : (tone ?? 'ink')}
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        >
          {text}
        </AppText>
        {note !== undefined && (
          <AppText variant="axis" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
            {note}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}
