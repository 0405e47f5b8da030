import type { SessionFigures, SessionSummary } from '@smart-mattress/contract';
import type { Correction } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { figuresOf, type CorrectionEdit } from '@/storage/unsentNightEdits';
import { correctionEdits } from '@/store/correctionEdits';
import { showToast } from '@/ui/Toast';

type Change = Pick<CorrectionEdit, 'correction' | 'kept'>;

/** Each resolves to whether the edit is on the phone's disk, and says so in a toast. */
interface CorrectionActions {
  trim(session: SessionSummary, correction: Correction, kept: SessionFigures): Promise<boolean>;
  /** Says whether the sessions were someone else's. */
  setExcluded(sessions: SessionSummary[], excluded: boolean): Promise<boolean>;
  restore(session: SessionSummary): Promise<boolean>;
  /** A save is under way or done. A screen that closes on saving takes no second tap. */
  hasBegun: boolean;
}

export function useCorrectionActions(): CorrectionActions {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutateAsync, isPending, isSuccess } = useSaveEdit(correctionEdits);

  function save(
    sessions: SessionSummary[],
    changeOf: (one: SessionSummary) => Change,
  ): Promise<boolean> {
    const saves = sessions.map((session) =>
      mutateAsync({ sessionId: session.id, nightOf: session.nightOf, ...changeOf(session) }),
    );
    return Promise.all(saves).then(
      () => true,
      (error: unknown) => {
        showToast({ message: errorText(error) });
        return false;
      },
    );
  }

  async function saveWithUndo(
    sessions: SessionSummary[],
    change: Change,
    message: string,
  ): Promise<boolean> {
    const isSaved = await save(sessions, () => change);
    const onPress = (): void =>
      void save(sessions, (before) => ({
        correction: before.correction,
        kept: before.recorded && figuresOf(before),
      }));
    if (isSaved) showToast({ message, action: { label: t('common.undo'), onPress } });
    return isSaved;
  }

  return {
    hasBegun: isPending || isSuccess,
    trim: (session, correction, kept) =>
      saveWithUndo([session], { correction, kept }, t('report.correction.saved')),
    setExcluded: (sessions, excluded) =>
      saveWithUndo(
        sessions,
        { correction: { excluded }, kept: null },
        t(excluded ? 'report.correction.takenOut' : 'report.correction.confirmed'),
      ),
    restore: (session) =>
      saveWithUndo([session], { correction: null, kept: null }, t('report.correction.restored')),
  };
}
