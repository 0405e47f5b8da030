import { weekdayOf, type LocalDate } from '@smart-mattress/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { SPACE } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Tappable } from '@/ui/Tappable';

import type { Slot } from '../../lib/slotsOf';
import { useStyles } from './NightStrip.styles';

interface ICellProps extends Slot {
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

const Cell = memo(function Cell({
  date,
  session,
  isSelected,
  isDisabled,
  onSelect,
}: ICellProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { t } = useTranslation();
  const score = session?.score ?? null;
  const absence = t(session ? 'report.notScored' : 'report.noData');
  const value = score === null ? absence : t('report.stripScore', { score });
  const weekday = format.weekday(weekdayOf(date));
  const tone = isSelected ? 'accent' : undefined;
  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      aria-label={t('report.stripCell', { date: format.dateShort(date), weekday, value })}
      disabled={isDisabled}
      hitSlop={SPACE.xxs}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <AppText variant="axis" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.2}>
        {weekday}
      </AppText>
      <AppText variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.2}>
        {score ?? (session ? '○' : '–')}
      </AppText>
    </Tappable>
  );
});

interface INightStripProps {
  slots: readonly Slot[];
  selected: LocalDate;
  /** Dates before this one cannot be chosen. */
  first: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function NightStrip({ slots, selected, first, onSelect }: INightStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('report.strip')} style={styles.row}>
      {slots.map((slot, index) => (
        <Cell
          key={index}
          {...slot}
          isSelected={slot.date === selected}
          isDisabled={slot.date < first}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
