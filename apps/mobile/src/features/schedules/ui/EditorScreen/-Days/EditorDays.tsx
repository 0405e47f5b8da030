import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Chip } from '@/ui/Chip';
import { WeekRow } from '@/ui/WeekRow';

import { EVERY_DAY, WEEKDAYS, WEEKENDS } from '../../../lib/daySets';
import { styles } from './EditorDays.styles';

/** In pairs, so that a narrow phone shows two and two. */
const DAY_SETS = [
  [WEEKDAYS, WEEKENDS],
  [EVERY_DAY, []],
];

interface IEditorDaysProps {
  /** In order; 0 is Sunday. */
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function EditorDays({ days, onChange }: IEditorDaysProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.block}>
      <WeekRow
        label={t('schedules.editor.repeat')}
        role="checkbox"
        days={EVERY_DAY.map((day) => ({
          label: format.weekday(day, 'long'),
          text: format.weekday(day, 'narrow'),
        }))}
        selected={days}
        onPress={(day) =>
          onChange(EVERY_DAY.filter((each) => days.includes(each) !== (each === day)))
        }
      />
      <View role="radiogroup" aria-label={t('schedules.editor.repeat')} style={styles.presets}>
        {DAY_SETS.map((pair, index) => (
          <View key={index} style={styles.presets}>
            {pair.map((preset) => (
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
        ))}
      </View>
    </View>
  );
}
