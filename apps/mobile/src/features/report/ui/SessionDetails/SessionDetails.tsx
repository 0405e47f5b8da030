import type { SessionSummary } from '@smart-mattress/contract';
import { sessionFiguresOf, type NightAverages } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { CycleList } from '../CycleList';
import { FigureRows } from '../FigureRows';
import { Fold } from '../Fold';

const STAGE_FIGURES = ['deepMin', 'lightMin', 'awakeMin', 'awakenings'] as const;

interface ISessionDetailsProps {
  session: SessionSummary;
  /** Undefined while its epochs are not on the phone. */
  stages: string | undefined;
  usual: NightAverages | null;
}

export function SessionDetails({ session, stages, usual }: ISessionDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Fold title={t('report.details')}>
      <FigureRows
        names={STAGE_FIGURES}
        figures={sessionFiguresOf(session)}
        compared={usual}
        describeCompared={(value) => t('report.usual', { value })}
      />
      {stages !== undefined && session.cycles > 0 && (
        <CycleList session={session} stages={stages} />
      )}
    </Fold>
  );
}
