import { DAYS_PER_WEEK, listStampDays, type LocalDate, type Night } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useHistory } from '@/hooks/useHistory';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import { StampGrid } from './-Grid';
import { StampSheet } from './-Sheet';

interface IStampCardProps {
  recent: readonly Night[];
  lastNight: LocalDate;
}

export function StampCard({ recent, lastNight }: IStampCardProps): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('savings.stamps.title');
  if (!history.data) return <Awaiting query={history} title={title} height={124} />;

  const alarms = history.data
    .filter(({ type }) => type === 'alarm')
    .map(({ at }) => Date.parse(at));
  const week = listStampDays(recent, alarms, lastNight, DAYS_PER_WEEK);
  const stamped = week.filter(({ isStamped }) => isStamped).length;
  const note = t('savings.stamps.count', { stamped, days: week.length });
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <SectionHeader inCard title={title} note={note} />
        <StampGrid days={week} />
      </Card>
      {isOpen && (
        <StampSheet
          recent={recent}
          alarms={alarms}
          lastNight={lastNight}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
