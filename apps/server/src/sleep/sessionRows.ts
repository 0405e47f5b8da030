import type { SessionFigures } from '@smart-mattress/contract';
import { applyCorrection, middleOf, nightOf, spanOf, totalsOf } from '@smart-mattress/domain';
import type { Correction, Recording, TimeSpan } from '@smart-mattress/domain';
import { estimateCycles, measureSession } from '@smart-mattress/domain/cycles';

import { offsetsBetween } from '../calendar/zones';
import type { RecordingRow, SessionRow } from '../db/schema';
import { digestOf } from '../hashing';

/** A session as it was recorded, before any correction. */
export interface RecordedSession extends Recording, Omit<RecordingRow, 'movement'> {
  nightOf: SessionRow['nightOf'];
  utcOffsets: SessionRow['utcOffsets'];
}

export function toRecording({ inBedAt, stages, movement }: RecordingRow): Recording {
  return { inBedAt, stages, movement: Array.from(movement) };
}

export function recordedSpanOf({ recorded, inBedAt, stages }: SessionRow): TimeSpan {
  return spanOf({ inBedAt: recorded ? Date.parse(JSON.parse(recorded).inBedAt) : inBedAt, stages });
}

/** `parts` are the recordings that were joined; the first gives the mattress and the zone. */
export function toRecordedSession(joined: Recording, parts: RecordingRow[]): RecordedSession {
  const { ownerId, mattressId, timeZone } = parts[0]!;
  const span = spanOf(joined);
  const utcOffsets = offsetsBetween(timeZone, span.from, span.to);
  return {
    ...joined,
    ownerId,
    mattressId,
    timeZone,
    simulated: Number(parts.some((part) => part.simulated)),
    nightOf: nightOf(middleOf(span), utcOffsets),
    utcOffsets: JSON.stringify(utcOffsets),
  };
}

export function toSessionRow(session: RecordedSession, correction: Correction | null): SessionRow {
  const { ownerId, mattressId, timeZone, simulated, stages } = session;
  const movement = Buffer.from(session.movement);
  const digest = digestOf(stages, movement.toString('base64'), mattressId, timeZone, simulated);
  const kept = applyCorrection(session, correction);
  const { from, to } = spanOf(kept);
  const recorded: SessionFigures | null =
    kept.stages === stages ? null : { ...measureSession(session), digest };
  return {
    ...session,
    ...totalsOf(kept.stages),
    id: digestOf('session', ownerId, session.inBedAt),
    inBedAt: from,
    outOfBedAt: to,
    cycleBounds: JSON.stringify(estimateCycles(kept.stages)),
    digest: recorded ? digestOf(digest, from, to) : digest,
    correction: correction && JSON.stringify(correction),
    recorded: recorded && JSON.stringify(recorded),
    movement,
  };
}
