import type { Wish } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Fade } from '@/ui/Fade';
import { Icon } from '@/ui/Icon';

import { usePointsText } from '../../../lib/usePointsText';
import { styles } from './WishCelebration.styles';

export function WishCelebration({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation();
  const pointsText = usePointsText();
  return (
    <Fade kind="emerge">
      <Card accessible variant="wash" style={styles.card}>
        <Icon name="star" size={28} tone="accent" />
        <AppText variant="noteStrong" tone="accent" centered>
          {t('savings.wish.celebration')}
        </AppText>
        <AppText variant="figure" centered style={styles.name}>
          {wish.name}
        </AppText>
        <AppText variant="note" tone="soft" centered>
          {t('savings.wish.enjoy', { points: pointsText(wish.points) })}
        </AppText>
      </Card>
    </Fade>
  );
}
