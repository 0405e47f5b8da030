import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { commentLink } from '@/features/common/lib/nightLinks';
import { useLastNight } from '@/hooks/useLastNight';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { useRecentComments } from '../../lib/useComments';
import { styles } from './CoachCard.styles';

/** Last night's comment in short, or nothing when that night has none. */
export function CoachCard(): ReactElement | null {
  const { t } = useTranslation();
  const date = useLastNight()?.date;
  const { comments, pendingNights } = useRecentComments();
  const comment = comments.find(({ nightOf }) => nightOf === date);
  if (!date || !(comment || pendingNights.includes(date))) return null;
  return (
    <Card variant="wash" onPress={() => router.navigate(commentLink(date))} style={styles.card}>
      <View style={styles.words}>
        <AppText variant="noteStrong" tone="accent">
          {t('coach.fromCoach')}
        </AppText>
        <AppText accessibilityLanguage={comment?.locale}>
          {comment?.summary ?? t('coach.onItsWay')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} tone="accent" />
    </Card>
  );
}
