import { hasProvisionalPoints, isCorrected } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { useNow } from '@/hooks/useNow';
import type { RatedNight } from '@/storage/nightReader';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import { useReportWords } from '../../../lib/useReportWords';

/** The naps of a night that has no other sleep. */
export function LastNightBlockNaps({ night }: { night: RatedNight }): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const isProvisional = hasProvisionalPoints(night, useNow());
  return (
    <Card rows>
      {night.naps.map((nap) => (
        <ListRow
          key={nap.id}
          title={format.list(words.kind(nap), format.duration(nap.asleepMin))}
          detail={format.list(words.when(nap), isCorrected(nap) && t('report.correction.mark'))}
          value={nap.points ? words.points(nap.points, isProvisional) : undefined}
          onPress={() => openReport(night.nightOf)}
        />
      ))}
    </Card>
  );
}
