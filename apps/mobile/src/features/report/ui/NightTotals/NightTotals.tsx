import type { SessionSummary } from '@smart-mattress/contract';
import { measureOf, MIN_USUAL_NIGHTS, type Averages, type Measure } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { StatGrid, StatTile } from '@/ui/StatTile';

import { useReportWords } from '../../lib/useReportWords';

const MEASURES: Measure[] = [
  'inBedMin',
  'asleepMin',
  'onsetMin',
  'cycles',
  'deepMin',
  'lightMin',
  'awakeMin',
  'awakenings',
];

interface INightTotalsProps {
  session: SessionSummary;
  usual: Averages | null;
}

export function NightTotals({ session, usual }: INightTotalsProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const neverSlept = session.onsetMin === session.inBedMin && session.asleepMin === 0;
  return (
    <>
      <StatGrid>
        {MEASURES.map((measure) => (
          <StatTile
            key={measure}
            label={t(`report.measures.${measure}`)}
            value={
              measure === 'onsetMin' && neverSlept
                ? '–'
                : words.measure(measure, measureOf(session, measure))
            }
            note={
              usual
                ? t('report.usual', { value: words.measure(measure, usual[measure], true) })
                : undefined
            }
          />
        ))}
      </StatGrid>
      {session.score !== null && (
        <AppText variant="caption" tone="soft">
          {usual
            ? t('report.usualFrom', { nights: usual.nights })
            : t('report.usualLater', { nights: MIN_USUAL_NIGHTS })}
        </AppText>
      )}
    </>
  );
}
