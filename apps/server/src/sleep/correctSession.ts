import type { CorrectionRequest, Session } from '@smart-mattress/contract';
import { DAY_MS, findEmptyingField, isPlacedOn, toIso } from '@smart-mattress/domain';
import type { Correction, TimeSpan } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { ApiError, invalidField } from '../ApiError';
import type { Context } from '../context';
import type { Db, SessionRow, Trx } from '../db/schema';
import { listSessions } from '../nights/queries';
import { coverSpans } from './deriveSessions';
import { deleteCorrection, findSessionRow, insertCorrection } from './queries';
import { listCorrections, listSessionRows } from './queries';
import { toSession } from './service';
import { recordedSpanOf } from './sessionRows';
import { rescoreNights } from './rescoreNights';

const LEAVES_NOTHING = {
  from: 'must be before the end of the session',
  to: 'must be after `from` and the start of the session',
};

async function requireSession(db: Db, ownerId: string, id: string): Promise<SessionRow> {
  const row = await findSessionRow(db, ownerId, id);
  if (!row) throw new ApiError('not_found', 'There is no such session');
  return row;
}

function toCorrection({ excluded, from, to }: CorrectionRequest): Correction {
  return {
    ...(typeof excluded === 'boolean' && { excluded }),
    ...(from && { from: toIso(Date.parse(from)) }),
    ...(to && { to: toIso(Date.parse(to)) }),
  };
}

/** Returns the time that this changes. A correction covers a neighbour too if its session was cut in two. */
async function deleteCorrectionsOf(
  trx: Trx,
  ownerId: string,
  session: TimeSpan,
): Promise<TimeSpan> {
  const nearby = await listCorrections(trx, ownerId, session.from - DAY_MS, session.to);
  const spans = nearby.filter((placed) => isPlacedOn(placed, session)).map(({ span }) => span);
  for (const { from } of spans) await deleteCorrection(trx, ownerId, from);
  return coverSpans([session, ...spans]);
}

/** A session from an earlier release may by now have joined another, or be no session at all. */
async function readCorrected(db: Db, old: SessionRow, correction: Correction): Promise<Session> {
  const span = recordedSpanOf(old);
  const nearby = await listSessionRows(db, old.ownerId, span.from - DAY_MS, span.to + DAY_MS);
  const heir = nearby.find((row) => isPlacedOn({ span, correction }, recordedSpanOf(row)));
  const night = heir ? await listSessions(db, old.ownerId, [heir.nightOf], true) : [];
  const unlisted = { ...old, correction: JSON.stringify(correction), score: null, points: null };
  return toSession(night.find(({ id }) => id === heir?.id) ?? unlisted, 'full');
}

/** Takes the place of any earlier correction of the session. */
export function correctSession(
  { write, now }: Context,
  ownerId: string,
  id: string,
  request: CorrectionRequest,
): Promise<Session> {
  const correction = toCorrection(request);
  return write(async (trx) => {
    const account = await lockAccount(trx, ownerId);
    const row = await requireSession(trx, ownerId, id);
    const span = recordedSpanOf(row);
    const field = findEmptyingField({ inBedAt: span.from, stages: row.stages }, correction);
    if (field) throw invalidField(field, LEAVES_NOTHING[field]);
    const changed = await deleteCorrectionsOf(trx, ownerId, span);
    await insertCorrection(trx, ownerId, { span, correction });
    await rescoreNights(trx, account, changed, now());
    return readCorrected(trx, row, correction);
  });
}

export function undoCorrection(
  { write, now }: Context,
  ownerId: string,
  id: string,
): Promise<void> {
  return write(async (trx) => {
    const account = await lockAccount(trx, ownerId);
    const row = await requireSession(trx, ownerId, id);
    if (row.correction === null) return;
    const changed = await deleteCorrectionsOf(trx, ownerId, recordedSpanOf(row));
    await rescoreNights(trx, account, changed, now());
  });
}
