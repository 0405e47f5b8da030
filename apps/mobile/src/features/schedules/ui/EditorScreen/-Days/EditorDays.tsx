import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Button } from '@/ui/Button';
import { WeekRow } from '@/ui/WeekRow';

import { EVERY_DAY, WEEKDAYS, WEEKENDS } from '../../../lib/daySets';
import { styles } from './EditorDays.styles';

const PRESETS = [WEEKDAYS, WEEKENDS, EVERY_DAY];
/** In the calendar's order. */
const SHOWN_DAYS = [...WEEKDAYS, 6, 0];

interface IEditorDaysProps {
  /** In order; 0 is Sunday. */
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function EditorDays({ days, onChange }: IEditorDaysProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <WeekRow
        label={t('schedules.editor.days')}
        role="checkbox"
        days={SHOWN_DAYS.map((day) => ({
          label: format.weekday(day, 'long'),
          text: format.weekday(day, 'narrow'),
        }))}
        selected={days.map((day) => SHOWN_DAYS.indexOf(day))}
        onPress={(index) =>
          onChange(EVERY_DAY.filter((day) => days.includes(day) !== (day === SHOWN_DAYS[index])))
        }
      />
      <View style={styles.presets}>
        {PRESETS.map((preset) => (
          <Button
            key={preset.join()}
            variant="quiet"
            label={format.weekdays(preset)}
            onPress={() => onChange(preset)}
            style={styles.preset}
          />
        ))}
      </View>
    </>
  );
}
