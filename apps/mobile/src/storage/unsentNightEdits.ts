import type { CheckInRequest, SessionFigures, SessionSummary } from '@smart-mattress/contract';
import { scoreSessions, type Correction, type LocalDate } from '@smart-mattress/domain';

import { isUnsent, type Outbox, type QueuedEdit } from './outbox';

export interface CorrectionEdit extends QueuedEdit {
  sessionId: string;
  nightOf: LocalDate;
  /** Null undoes the session's correction. */
  correction: Correction | null;
  /** The figures of the part kept, to show until the server gives its own. Null when all is kept. */
  kept: SessionFigures | null;
}

/** Both are oldest first. */
export interface UnsentNightEdits {
  corrections: readonly CorrectionEdit[];
  checkIns: readonly CheckInRequest[];
}

export const NO_NIGHT_EDITS: UnsentNightEdits = { corrections: [], checkIns: [] };

export function readUnsentNightEdits(outbox: Outbox): UnsentNightEdits {
  return {
    corrections: outbox.read<CorrectionEdit>('corrections').filter(isUnsent),
    checkIns: outbox.read<CheckInRequest & QueuedEdit>('checkIns').filter(isUnsent),
  };
}

export function figuresOf(session: SessionFigures): SessionFigures {
  const { inBedAt, outOfBedAt, inBedMin, asleepMin, deepMin, onsetMin, missingMin } = session;
  const { missingOnsetMin, awakenings, cycles, cycleBounds, digest } = session;
  const totals = { inBedMin, asleepMin, deepMin, onsetMin, missingMin, missingOnsetMin };
  return { ...totals, inBedAt, outOfBedAt, awakenings, cycles, cycleBounds, digest };
}

/** One night's sessions as they will be once the server has these edits. */
export function applyCorrectionEdits(
  sessions: SessionSummary[],
  edits: readonly CorrectionEdit[],
): SessionSummary[] {
  const editOf = ({ id }: SessionSummary): CorrectionEdit | undefined =>
    edits.filter(({ sessionId }) => sessionId === id).at(-1);
  if (!sessions.some(editOf)) return sessions;
  return scoreSessions(
    sessions.map((session) => {
      const edit = editOf(session);
      if (!edit) return session;
      const { correction, kept } = edit;
      const whole = session.recorded ?? figuresOf(session);
      return { ...session, ...(kept ?? whole), correction, recorded: kept && whole };
    }),
  );
}
