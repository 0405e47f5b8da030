import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { styles } from './LevelSlider.styles';

interface ILevelSliderProps {
  label: string;
  value: number;

  max: number;

  /** Called once when a drag ends, and for each press of minus or plus. */
  onChange: (value: number) => void;
  /** The words for a level, such as "Gentle"; by default its number. */
  describe?: (value: number) => string;
  disabled?: boolean;
}

const MIN_LEVEL = 1;

export function LevelSlider({
  label,
  value,

  max,

  onChange,
  describe = String,
  disabled = false,
}: ILevelSliderProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const [dragged, setDragged] = useState<number | null>(null);
  const isDragging = useRef(false);
  const shown = dragged ?? value;

  function settle(level: number): void {
    isDragging.current = false;
    setDragged(null);
    if (level !== value) onChange(level);
  }

  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <AppText>{label}</AppText>
        <AppText variant="sentenceStrong">{describe(shown)}</AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          outlined
          disabled={disabled || value <= MIN_LEVEL}
          onPress={() => settle(value - 1)}
        />
        <View style={[styles.rail, disabled && styles.disabled]}>
          <Slider
            // The native slider ignores aria-* props, so it needs these two as well.
            accessibilityLabel={label}
            accessibilityValue={{ text: describe(shown) }}
            aria-label={label}
            aria-valuemin={MIN_LEVEL}
            aria-valuemax={max}
            aria-valuenow={shown}
            aria-valuetext={describe(shown)}
            aria-disabled={disabled}
            disabled={disabled}
            value={shown}
            minimumValue={MIN_LEVEL}
            maximumValue={max}
            step={1}
            tapToSeek
            onSlidingStart={() => {
              isDragging.current = true;
            }}
            // A screen reader changes the value without starting or ending a drag.
            onValueChange={(level) => (isDragging.current ? setDragged(level) : settle(level))}
            onSlidingComplete={settle}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.controlEdge}
            thumbTintColor={palette.accent}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          outlined
          disabled={disabled || value >= max}
          onPress={() => settle(value + 1)}
        />
      </View>
    </View>
  );
}
