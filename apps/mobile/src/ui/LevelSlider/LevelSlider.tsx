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
  min?: number;
  max: number;
  step?: number;
  /** Called once when a drag ends, and for each press of minus or plus. */
  onChange: (value: number) => void;
  /** The words for a level, such as "Gentle"; by default its number. */
  describe?: (value: number) => string;
  disabled?: boolean;
}

export function LevelSlider({
  label,
  value,
  min = 1,
  max,
  step = 1,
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
        <AppText variant="bodyStrong">{describe(shown)}</AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          outlined
          disabled={disabled || value <= min}
          onPress={() => settle(Math.max(min, value - step))}
        />
        <View style={[styles.rail, disabled && styles.disabled]}>
          <Slider
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={shown}
            aria-valuetext={describe(shown)}
            aria-disabled={disabled}
            disabled={disabled}
            value={shown}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            onSlidingStart={() => {
              isDragging.current = true;
            }}
            // A screen reader changes the value with no drag around it.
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
          onPress={() => settle(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
