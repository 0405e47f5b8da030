import { awayEndsAt } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import type { Plans } from '../../lib/usePlans';
import { AwayEditor } from './-Editor';
import { styles } from './AwayCard.styles';

export function AwayCard({ plans }: { plans: Plans }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { away, utcOffsets } = plans.mattress;
  const current = away && awayEndsAt(away, utcOffsets) > plans.now ? away : null;
  return (
    <Card rows style={styles.card}>
      <ListRow
        icon="briefcase"
        title={t('schedules.away.title')}
        detail={current ? format.dateSpan(current.from, current.to) : t('schedules.away.unset')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AwayEditor plans={plans} current={current} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
