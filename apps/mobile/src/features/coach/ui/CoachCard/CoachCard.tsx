import type { LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { commentLink } from '@/features/common/lib/nightLinks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { bindUnits } from '../../lib/bindUnits';
import { useNightComment } from '../../lib/useComments';
import { styles } from './CoachCard.styles';

interface ICoachCardProps {
  night: LocalDate;
  /** Names the night, which is not the one that the screen leads with. */
  isDated?: boolean;
  /** Takes the place of going straight to the comment. */
  onPress?: () => void;
}

/** A night's comment in short, or nothing when it has none. */
export function CoachCard({ night, isDated, onPress }: ICoachCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const found = useNightComment(night);
  if (found === null) return null;
  const comment = found === 'onItsWay' ? undefined : found;
  return (
    <Card
      variant="wash"
      onPress={onPress ?? (() => router.navigate(commentLink(night)))}
      style={styles.card}
    >
      <View style={styles.words}>
        <AppText variant="noteStrong" tone="accent">
          {format.list(t('coach.fromCoach'), isDated && format.night(night))}
        </AppText>
        <AppText accessibilityLanguage={comment?.locale}>
          {comment ? bindUnits(comment.summary) : t('coach.onItsWay')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} tone="accent" />
    </Card>
  );
}
