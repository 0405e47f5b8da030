import { wayToMilestone, type Tally } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { SectionHeader } from '@/ui/SectionHeader';

export function NextMilestone({ tally }: { tally: Tally }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { next, pointsLeft, share, nightsLeft } = wayToMilestone(tally);
  const way = { left: format.number(pointsLeft), next: format.number(next) };
  return (
    <Card>
      <SectionHeader inCard title={t('savings.milestones.next')} />
      <ProgressBar value={share} />
      <AppText variant="note" tone="soft">
        {nightsLeft === null
          ? t('savings.way', way)
          : t('savings.wayAtPace', { ...way, count: nightsLeft })}
      </AppText>
    </Card>
  );
}
