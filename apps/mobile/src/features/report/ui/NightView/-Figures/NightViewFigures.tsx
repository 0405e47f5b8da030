import type { SessionSummary } from '@smart-mattress/contract';
import { isFullNight, usualBefore } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import type { NightWeek } from '@/hooks/useNights';

import { MorningRating } from '../../MorningRating';
import { NightFigures } from '../../NightFigures';
import { SessionDetails } from '../../SessionDetails';
import { SessionTotals } from '../../SessionTotals';

interface INightViewFiguresProps {
  night: NightWeek['nights'][number];
  week: NightWeek;
  /** The one of the night's sessions that is shown. */
  session: SessionSummary;
  /** Left out when the phone lacks the session's epochs. */
  stages: string | undefined;
  isReadOnly: boolean;
}

export function NightViewFigures(props: INightViewFiguresProps): ReactElement {
  const { night, week, session, stages, isReadOnly } = props;
  const { nightOf, main, rating } = night;
  const fullNight = isFullNight(night) && session.id === main?.id ? night : null;
  const usual = fullNight && usualBefore([...week.earlier, ...week.nights], nightOf);
  return (
    <>
      {fullNight ? (
        <NightFigures night={fullNight} usual={usual} />
      ) : (
        <SessionTotals session={session} />
      )}
      {(main !== null || rating !== null) && (
        <MorningRating night={nightOf} rating={rating} isReadOnly={isReadOnly} />
      )}
      <SessionDetails session={session} stages={stages} usual={usual} />
    </>
  );
}
