import { isCorrected, listUnconfirmed } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { CoachCard } from '@/features/coach/ui/CoachCard';
import { commentLink } from '@/features/common/lib/nightLinks';
import type { NightWeek } from '@/hooks/useNights';
import { useEdits } from '@/hooks/useOutbox';
import { useAwayRanges } from '@/hooks/useAwayRanges';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { correctionEdits } from '@/store/correctionEdits';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Deferred } from '@/ui/Deferred';

import { openCorrection } from '../../../lib/routes';
import { CorrectionNotice } from '../../CorrectionNotice';
import { MissingGraphs } from '../../MissingGraphs';
import { NightGraphs } from '../../NightGraphs';
import { NightHeadline } from '../../NightHeadline';
import { NightParts } from '../../NightParts';
import { OwnerQuestion } from '../../OwnerQuestion';
import { SessionRemark } from '../../SessionRemark';
import { NightViewFigures } from '../-Figures';

interface INightViewReportProps {
  /** It has at least one session. */
  night: NightWeek['nights'][number];
  week: NightWeek;
  /** Left out when the report is read-only. */
  onLeave: ((link: string) => void) | undefined;
}

export function NightViewReport({ night, week, onLeave }: INightViewReportProps): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const { nightOf, sessions, main, scored } = night;
  const away = useAwayRanges();
  const unconfirmed = onLeave ? listUnconfirmed(night, away) : [];
  const isUnsent = useEdits(correctionEdits).some(
    (edit) => edit.nightOf === nightOf && !edit.refusal,
  );

  const session = sessions.find(({ id }) => id === chosenId) ?? main ?? scored ?? sessions[0]!;
  const packed = week.packed.find(({ id }) => id === session.id);
  const correct = onLeave && ((): void => openCorrection(session));

  return (
    <>
      {unconfirmed.length > 0 && <OwnerQuestion sessions={unconfirmed} />}
      <NightHeadline night={night} onOpenSavings={onLeave && (() => onLeave('/savings'))} />
      {sessions.length > 1 && (
        <NightParts sessions={sessions} selectedId={session.id} onSelect={setChosenId} />
      )}
      <SessionRemark night={night} session={session} />
      {isCorrected(session) && (
        <CorrectionNotice session={session} isUnsent={isUnsent} isReadOnly={!onLeave} />
      )}
      {packed ? (
        <NightGraphs session={packed} onTrim={isCorrected(session) ? undefined : correct} />
      ) : (
        <MissingGraphs cached={week} />
      )}
      {session.timeZone !== phoneTimeZone() && (
        <AppText variant="note" tone="soft">
          {t('report.zone', { zone: session.timeZone })}
        </AppText>
      )}
      {/* These are below the fold, so the graphs need not wait for them. */}
      <Deferred>
        {/* Until a correction is sent, the comment is about the night as it was. */}
        {onLeave && unconfirmed.length === 0 && !isUnsent && (
          <CoachCard night={nightOf} onPress={() => onLeave(commentLink(nightOf))} />
        )}
        <NightViewFigures
          night={night}
          week={week}
          session={session}
          stages={packed?.stages}
          isReadOnly={!onLeave}
        />
        {correct && !session.correction?.excluded && (
          <Button
            variant="outline"
            icon="edit-2"
            label={t('report.correction.open')}
            onPress={correct}
          />
        )}
      </Deferred>
    </>
  );
}
