import {
  EPOCH_MS,
  joinRecordings,
  JOIN_GAP_MS,
  MAX_EPOCHS,
  nightOf,
  outOfBedAt,
  totalsOf,
} from '@smart-mattress/domain';
import { estimateCycles } from '@smart-mattress/domain/cycles';
import type { Instant, LocalDate, Recording } from '@smart-mattress/domain';

import { offsetsBetween } from '../calendar/zones';
import type { RecordingRow, SessionRow, Trx } from '../db/schema';
import { digestOf } from '../hashing';
import {
  deleteSession,
  listRecordings,
  listSessionMarks,
  upsertSession,
  type SessionMark,
} from './queries';

/** A session depends on no recording that starts later than this after it. One epoch is rounding. */
const REACH_MS = (MAX_EPOCHS + 1) * EPOCH_MS + JOIN_GAP_MS;

export function toRecording({ inBedAt, stages, movement }: RecordingRow): Recording {
  return { inBedAt, stages, movement: Array.from(movement) };
}

/** `parts` are the recordings that were joined; the first gives the mattress and the zone. */
function toSessionRow(joined: Recording, parts: RecordingRow[]): SessionRow {
  const { inBedAt, stages } = joined;
  const { ownerId, mattressId, timeZone } = parts[0]!;
  const simulated = Number(parts.some((part) => part.simulated));
  const movement = Buffer.from(joined.movement);
  const utcOffsets = offsetsBetween(timeZone, inBedAt, outOfBedAt(joined));
  return {
    id: digestOf('session', ownerId, inBedAt),
    ownerId,
    mattressId,
    timeZone,
    simulated,
    nightOf: nightOf(inBedAt, utcOffsets),
    inBedAt,
    outOfBedAt: outOfBedAt(joined),
    ...totalsOf(stages),
    cycleBounds: JSON.stringify(estimateCycles(stages)),
    utcOffsets: JSON.stringify(utcOffsets),
    digest: digestOf(stages, movement.toString('base64'), mattressId, timeZone, simulated),
    stages,
    movement,
  };
}

/**
 * Brings the owner's sessions in line with a recording stored at `changedAt`, and returns the
 * sessions that came, changed or went. Sessions that start over `REACH_MS` before it cannot have
 * changed; and once a later one starts where a stored one does, neither can any from there on.
 * So the work is a day or two of recordings, however long the history.
 */
export async function deriveSessions(
  trx: Trx,
  ownerId: string,
  changedAt: Instant,
): Promise<{ id: string; nightOf: LocalDate }[]> {
  const [nearest] = await listSessionMarks(trx, ownerId, changedAt - REACH_MS, changedAt);
  const fresh: SessionRow[] = [];
  const stored: SessionMark[] = [];
  let start: Instant | undefined = nearest?.inBedAt ?? changedAt;
  while (start !== undefined) {
    const certainUntil: Instant = start + REACH_MS;
    const rows = await listRecordings(trx, ownerId, start, certainUntil + REACH_MS);
    const marks = await listSessionMarks(trx, ownerId, start, certainUntil + REACH_MS);
    const joined = joinRecordings(rows.map(toRecording));
    const isSettled = ({ inBedAt }: Recording): boolean =>
      inBedAt > changedAt && marks.some((mark) => mark.inBedAt === inBedAt);
    const next = joined.find((session) => isSettled(session) || session.inBedAt > certainUntil);
    const isDone = ({ inBedAt }: { inBedAt: Instant }): boolean =>
      inBedAt < (next?.inBedAt ?? Infinity);
    for (const [index, session] of joined.filter(isDone).entries()) {
      const end = joined[index + 1]?.inBedAt ?? Infinity;
      fresh.push(
        toSessionRow(
          session,
          rows.filter(({ inBedAt }) => inBedAt >= session.inBedAt && inBedAt < end),
        ),
      );
    }
    stored.push(...marks.filter(isDone));
    start = next && !isSettled(next) ? next.inBedAt : undefined;
  }

  const gone = stored.filter((mark) => !fresh.some(({ id }) => id === mark.id));
  const changed = fresh.filter(
    (row) => !stored.some(({ id, digest }) => id === row.id && digest === row.digest),
  );
  for (const { id } of gone) await deleteSession(trx, id);
  for (const row of changed) await upsertSession(trx, row);
  // A changed session's stored mark counts too: with another zone it may leave its night.
  return [
    ...gone,
    ...changed,
    ...stored.filter((mark) => changed.some(({ id }) => id === mark.id)),
  ];
}
