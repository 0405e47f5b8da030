import { awayEndsAt, type Instant, type SchedulePlan } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import { AwayEditor } from './-Editor';
import { styles } from './AwayCard.styles';

export function AwayCard({ plan, now }: { plan: SchedulePlan; now: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { away, utcOffsets } = plan.calendar;
  const current = away && awayEndsAt(away, utcOffsets) > now ? away : null;
  return (
    <Card rows style={styles.card}>
      <ListRow
        icon="briefcase"
        title={t('schedules.away.title')}
        detail={current ? format.dateSpan(current.from, current.to) : t('schedules.away.unset')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AwayEditor plan={plan} now={now} current={current} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
