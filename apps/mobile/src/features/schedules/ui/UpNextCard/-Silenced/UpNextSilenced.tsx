import type { Occurrence } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import type { RunState } from '../../../lib/runStateOf';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { RunRow } from '../../RunRow';
import { SyncBadge } from '../../SyncBadge';

interface IUpNextSilencedProps {
  /** An alarm that would usually ring, and is skipped. */
  run: Occurrence;
  state: RunState;
  onRestore: () => void;
}

export function UpNextSilenced({ run, state, onRestore }: IUpNextSilencedProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const when = words.when(run.at);
  return (
    <RunRow actions={[{ label: t(`schedules.restore.${run.skip!}`), onPress: onRestore }]}>
      <AppText variant="sentenceStrong">
        {t(`schedules.next.${state === 'held' ? 'silent' : 'skipNotHeld'}`, { when })}
      </AppText>
      <AppText variant="note" tone="soft">
        {t(`schedules.next.why.${run.skip!}`)}
      </AppText>
      {state !== 'held' && <SyncBadge state={state} />}
    </RunRow>
  );
}
