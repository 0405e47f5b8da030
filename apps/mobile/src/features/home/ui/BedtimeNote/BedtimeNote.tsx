import { toWallTime, type BedtimeAdvice, type UtcOffsets } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import { styles } from './BedtimeNote.styles';

interface IBedtimeNoteProps {
  advice: BedtimeAdvice;
  goalMin: number;
  utcOffsets: UtcOffsets;
}

export function BedtimeNote({ advice, goalMin, utcOffsets }: IBedtimeNoteProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goal = format.duration(goalMin);

  function describe(): string {
    if (advice.kind === 'by') {
      return t('home.bedtime.by', { time: toWallTime(utcOffsets, advice.at).time, goal });
    }
    if (advice.kind === 'now') {
      return t('home.bedtime.now', { duration: format.duration(advice.sleepMin) });
    }
    return t(`home.bedtime.${advice.kind}`, { goal });
  }

  return (
    <View style={styles.row}>
      <Icon name="moon" size={16} tone="soft" />
      <AppText variant="note" tone="soft" style={styles.words}>
        {describe()}
      </AppText>
    </View>
  );
}
