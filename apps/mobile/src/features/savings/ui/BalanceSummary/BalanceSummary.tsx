import { isByDay, type Earning, type Night } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { styles } from './BalanceSummary.styles';

interface IBalanceSummaryProps {
  balance: number;
  hasEntries: boolean;
  provisional: Earning | null;
  /** Undefined when nothing was recorded. */
  lastNight: Night | undefined;
  /** Since the last visit. */
  newPoints: number;
}

export function BalanceSummary({
  balance,
  hasEntries,
  provisional,
  lastNight,
  newPoints,
}: IBalanceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const main = lastNight?.main;
  const lastPoints = main?.points ?? 0;

  function describeGain(): string | null {
    if (newPoints > 0 && newPoints !== lastPoints) {
      return t('savings.gain.new', { points: format.number(newPoints) });
    }
    if (!main || lastPoints === 0) return null;
    return t(isByDay(main) ? 'savings.gain.lastSleep' : 'savings.gain.lastNight', {
      points: lastPoints,
    });
  }
  const gain = describeGain();

  return (
    <View accessible style={styles.block}>
      <View style={styles.figures}>
        <AppText variant="display" testID="savings-balance">
          {format.number(balance)}
        </AppText>
        <AppText tone="soft" style={styles.unit}>
          {t('savings.unit', { count: balance })}
        </AppText>
        {gain !== null && (
          <AppText variant="sentenceStrong" tone="accent">
            {gain}
          </AppText>
        )}
      </View>
      {balance === 0 && <AppText>{t(hasEntries ? 'savings.onlyZeros' : 'savings.empty')}</AppText>}
      {provisional && provisional.points > 0 && (
        <AppText variant="note">{t('savings.provisional', { count: provisional.points })}</AppText>
      )}
      {main && !lastNight.scored && (
        <AppText variant="note">
          {t('savings.tooShort', { duration: format.duration(main.inBedMin) })}
        </AppText>
      )}
    </View>
  );
}
