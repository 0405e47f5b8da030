import { wayToMilestone, type Earning } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { ProgressBar } from '@/ui/ProgressBar';

import { useStyles } from './BalanceSummary.styles';

interface IBalanceSummaryProps {
  balance: number;
  /** Newest first; they set the pace. */
  recent: readonly Earning[];
  newPoints: number;
}

export function BalanceSummary({ balance, recent, newPoints }: IBalanceSummaryProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { next, pointsLeft, share, nightsLeft } = wayToMilestone(balance, recent);
  const way = { left: format.number(pointsLeft), next: format.number(next) };
  return (
    <View style={styles.block}>
      <View accessible>
        <AppText variant="note" tone="soft">
          {t('savings.balance')}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="display" testID="savings-balance">
            {format.number(balance)}
          </AppText>
          <AppText tone="soft">{t('savings.unit', { count: balance })}</AppText>
          {newPoints > 0 && (
            <View style={styles.news}>
              <AppText variant="noteStrong" tone="accent">
                {t('savings.newPoints', { points: format.number(newPoints) })}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <ProgressBar value={share} />
      <AppText>
        {nightsLeft === null
          ? t('savings.way', way)
          : t('savings.wayAtPace', { ...way, count: nightsLeft })}
      </AppText>
    </View>
  );
}
