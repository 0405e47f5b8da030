import { sessionFiguresOf, type SleepSession } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { StatGrid, StatTile } from '@/ui/StatTile';

import { useReportWords } from '../../lib/useReportWords';

const TOTALS = ['inBedMin', 'asleepMin', 'onsetMin', 'cycles'] as const;

/** For a nap or another lesser session, which neither the usual nor a healthy range is about. */
export function SessionTotals({ session }: { session: SleepSession }): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const figures = sessionFiguresOf(session);
  return (
    <StatGrid>
      {TOTALS.map((name) => (
        <StatTile
          key={name}
          label={t(`report.figures.${name}`)}
          value={words.figure(name, figures[name])}
        />
      ))}
    </StatGrid>
  );
}
