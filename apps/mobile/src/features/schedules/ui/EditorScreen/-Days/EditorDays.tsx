import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Chip } from '@/ui/Chip';

import { EVERY_DAY, WEEKDAYS, WEEKENDS } from '../../../lib/daySets';
import { styles } from './EditorDays.styles';

const PRESETS = [WEEKDAYS, WEEKENDS, EVERY_DAY, []];

interface IEditorDaysProps {
  /** In order; 0 is Sunday. */
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function EditorDays({ days, onChange }: IEditorDaysProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="group" aria-label={t('schedules.editor.repeat')} style={styles.block}>
      <View style={styles.days}>
        {EVERY_DAY.map((day) => (
          <Chip
            key={day}
            compact
            label={format.weekday(day, 'narrow')}
            aria-label={format.weekday(day, 'long')}
            selected={days.includes(day)}
            onPress={() =>
              onChange(EVERY_DAY.filter((each) => days.includes(each) !== (each === day)))
            }
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('schedules.editor.repeat')} style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.join()}
            role="radio"
            label={format.weekdays(preset)}
            selected={preset.join() === days.join()}
            onPress={() => onChange(preset)}
            style={styles.preset}
          />
        ))}
      </View>
    </View>
  );
}
