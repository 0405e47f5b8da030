import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { WeekRow } from '@/ui/WeekRow';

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
      <WeekRow
        days={EVERY_DAY.map((day) => {
          const isSelected = days.includes(day);
          return {
            role: 'checkbox',
            isSelected,
            'aria-checked': isSelected,
            'aria-label': format.weekday(day, 'long'),
            onPress: () =>
              onChange(EVERY_DAY.filter((each) => days.includes(each) !== (each === day))),
            content: (
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                tone={isSelected ? 'accent' : 'ink'}
                maxFontSizeMultiplier={1.5}
              >
                {format.weekday(day, 'narrow')}
              </AppText>
            ),
          };
        })}
      />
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
