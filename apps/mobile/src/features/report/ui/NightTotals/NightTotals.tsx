import type { SessionSummary } from '@smart-mattress/contract';
import { measureOf, MIN_USUAL_NIGHTS, type Averages, type Measure } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { StatGrid, StatTile } from '@/ui/StatTile';

import { useReportWords } from '../../lib/useReportWords';

const TILES: Measure[] = ['inBedMin', 'asleepMin', 'onsetMin', 'cycles'];
const ROWS: Measure[] = ['deepMin', 'lightMin', 'awakeMin', 'awakenings'];

interface INightTotalsProps {
  session: SessionSummary;
  usual: Averages | null;
}

export function NightTotals({ session, usual }: INightTotalsProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const neverSlept = session.onsetMin === session.inBedMin && session.asleepMin === 0;
  const nameOf = (measure: Measure): string => t(`report.measures.${measure}`);
  const valueOf = (measure: Measure): string =>
    measure === 'onsetMin' && neverSlept
      ? '–'
      : words.measure(measure, measureOf(session, measure));
  const usualNote = (measure: Measure): string | undefined =>
    usual ? t('report.usual', { value: words.measure(measure, usual[measure], true) }) : undefined;
  return (
    <>
      <StatGrid>
        {TILES.map((measure) => (
          <StatTile
            key={measure}
            label={nameOf(measure)}
            value={valueOf(measure)}
            note={usualNote(measure)}
          />
        ))}
      </StatGrid>
      <Card rows>
        {ROWS.map((measure, index) => (
          <Fragment key={measure}>
            {index > 0 && <Divider />}
            <ListRow
              title={nameOf(measure)}
              detail={usualNote(measure)}
              value={valueOf(measure)}
              valueTone="ink"
            />
          </Fragment>
        ))}
      </Card>
      {session.score !== null && (
        <AppText variant="note" tone="soft">
          {usual
            ? t('report.usualFrom', { nights: usual.nights })
            : t('report.usualLater', { nights: MIN_USUAL_NIGHTS })}
        </AppText>
      )}
    </>
  );
}
