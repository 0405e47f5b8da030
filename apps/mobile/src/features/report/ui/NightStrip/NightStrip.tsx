import { weekdayOf, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/copy';
import { AppText } from '@/ui/AppText';
import { WeekRow } from '@/ui/WeekRow';

import type { Slot } from '../../lib/slotsOf';

interface INightStripProps {
  slots: readonly Slot[];
  selected: LocalDate;
  /** Dates before this one cannot be chosen. */
  first: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const MAX_GROWTH = 1.2;

export function NightStrip({ slots, selected, first, onSelect }: INightStripProps): ReactElement {
  const format = useFormat();
  const { t } = useTranslation();

  const days = slots.map(({ date, session }) => {
    const score = session?.score ?? null;
    const value =
      score === null
        ? t(session ? 'report.notScored' : 'report.noData')
        : t('report.stripScore', { score });
    const weekday = format.weekday(weekdayOf(date));
    const isSelected = date === selected;
    return {
      role: 'tab' as const,
      isSelected,
      'aria-selected': isSelected,
      'aria-label': t('report.stripCell', { date: format.dateShort(date), weekday, value }),
      disabled: date < first,
      onPress: () => onSelect(date),
      content: (
        <>
          <AppText
            variant="axis"
            tone={isSelected ? 'accent' : 'soft'}
            maxFontSizeMultiplier={MAX_GROWTH}
          >
            {weekday}
          </AppText>
          <AppText
            variant="bodyStrong"
            tone={isSelected ? 'accent' : 'ink'}
            maxFontSizeMultiplier={MAX_GROWTH}
          >
            {score ?? (session ? '○' : '–')}
          </AppText>
        </>
      ),
    };
  });

  return <WeekRow role="tablist" aria-label={t('report.strip')} days={days} />;
}
