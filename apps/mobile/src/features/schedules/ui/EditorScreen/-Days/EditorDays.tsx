import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { MONDAY_FIRST } from '@/copy/formats';
import { useIsLargeText } from '@/theme';
import { Button } from '@/ui/Button';
import { WeekRow } from '@/ui/WeekRow';

import { EVERY_DAY, WEEKDAYS, WEEKENDS } from '../../../lib/daySets';
import { styles } from './EditorDays.styles';

const PRESETS = [WEEKDAYS, WEEKENDS, EVERY_DAY];

interface IEditorDaysProps {
  /** In order; 0 is Sunday. */
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function EditorDays({ days, onChange }: IEditorDaysProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  return (
    <>
      <WeekRow
        label={t('schedules.editor.days')}
        role="checkbox"
        days={MONDAY_FIRST.map((day) => ({
          label: format.weekday(day, 'long'),
          text: format.weekday(day, isLargeText ? 'narrow' : 'short'),
        }))}
        selected={days.map((day) => MONDAY_FIRST.indexOf(day))}
        onPress={(index) =>
          onChange(EVERY_DAY.filter((day) => days.includes(day) !== (day === MONDAY_FIRST[index])))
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
