import { DAYS_PER_WEEK, listStampDays, type LocalDate, type Night } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useHistory } from '@/hooks/useHistory';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';

import { useStampCount } from '../../lib/useStampCount';
import { StampGrid } from './-Grid';
import { StampSheet } from './-Sheet';

interface IStampCardProps {
  recent: readonly Night[];
  lastNight: LocalDate;
}

export function StampCard({ recent, lastNight }: IStampCardProps): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const countStamps = useStampCount();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('savings.stamps.title');
  if (!history.data) return <Awaiting query={history} title={title} height={124} />;

  const alarms = history.data
    .filter(({ type }) => type === 'alarm')
    .map(({ at }) => Date.parse(at));
  const week = listStampDays(recent, alarms, lastNight, DAYS_PER_WEEK);
  const note = countStamps(week);
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <SectionHeader inCard title={title} note={note} />
        {note ? (
          <StampGrid days={week} />
        ) : (
          <AppText variant="note" tone="soft">
            {t('savings.stamps.invitation')}
          </AppText>
        )}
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
