import { DAYS_PER_WEEK, daysBetween, findCurrentWish } from '@smart-mattress/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { useNightIndex } from '@/hooks/useNightIndex';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { usePointsText } from '../../lib/usePointsText';
import { useSavings } from '../../lib/useSavings';
import { WishProgress } from '../WishProgress';
import { styles } from './SavingsSummary.styles';

/** For Home: the balance, and the wish until a week after it is reached. */
export function SavingsSummary(): ReactElement | null {
  const { t } = useTranslation();
  const pointsText = usePointsText();
  const index = useNightIndex().data;
  const wish = findCurrentWish(useSavings()?.wishes ?? []);
  if (!index || (index.balance === 0 && !wish)) return null;
  const { balance, newestNight } = index;
  const isOld =
    wish?.reachedOn && newestNight && daysBetween(wish.reachedOn, newestNight) >= DAYS_PER_WEEK;
  return (
    <Card testID="savings-summary" onPress={() => router.navigate('/savings')}>
      <View style={styles.line}>
        <View style={styles.words}>
          <AppText style={styles.title}>{t('savings.title')}</AppText>
          <AppText variant="sentenceStrong">{pointsText(balance)}</AppText>
        </View>
        <Icon name="chevron-right" size={18} tone="soft" />
      </View>
      {wish && !isOld && <WishProgress isQuiet wish={wish} />}
    </Card>
  );
}
