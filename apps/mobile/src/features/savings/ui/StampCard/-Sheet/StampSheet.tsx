import {
  DAYS_PER_WEEK,
  listStampDays,
  STAMP_DAYS,
  STEADY_RISING_MIN,
  toTimeOfDay,
} from '@smart-mattress/domain';
import type { Instant, LocalDate, Night, StampDay } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { useStampCount } from '../../../lib/useStampCount';
import { StampGrid } from '../-Grid';

interface IStampSheetProps {
  recent: readonly Night[];
  /** Their set times. */
  alarms: readonly Instant[];
  lastNight: LocalDate;
  onClose: () => void;
}

export function StampSheet({ recent, alarms, lastNight, onClose }: IStampSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = listStampDays(recent, alarms, lastNight, STAMP_DAYS);
  const countStamps = useStampCount();

  function describe({ risingTime, target }: StampDay): string {
    if (risingTime === null) return t('savings.stamps.noRising');
    return t(`savings.stamps.${target?.kind ?? 'noTarget'}`, {
      up: toTimeOfDay(risingTime),
      target: toTimeOfDay(target?.time ?? 0),
    });
  }

  return (
    <BottomSheet title={t('savings.stamps.title')} onClose={onClose}>
      <AppText>{t('savings.stamps.help', { minutes: STEADY_RISING_MIN })}</AppText>
      <SectionHeader title={t('savings.stamps.fourWeeks')} note={countStamps(days)} />
      <StampGrid days={days} />
      <View>
        {days
          .slice(-DAYS_PER_WEEK)
          .reverse()
          .map((day) => (
            <ListRow
              key={day.date}
              title={format.dateWithWeekday(day.date)}
              detail={describe(day)}
              value={day.isStamped ? t('savings.stamps.stamped') : undefined}
              valueTone="good"
            />
          ))}
      </View>
    </BottomSheet>
  );
}
