import { MAX_SPAN_DAYS } from '@smart-mattress/contract';
import type {
  PageQuery,
  Session,
  SessionChanges,
  sessionsQuery,
  SessionSummary,
} from '@smart-mattress/contract';
import { daysBetween, EPOCH_MS, stageOf, toIso } from '@smart-mattress/domain';
import type { z } from 'zod';

import { readAccountWithGoal } from '../accounts/queries';
import { invalidField } from '../ApiError';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { hasNightChange, listNightChanges, listSessions, type ScoredSessionRow } from './queries';

type SessionsQuery = z.output<typeof sessionsQuery>;

function toSummary(row: ScoredSessionRow): SessionSummary {
  const cycleBounds: SessionSummary['cycleBounds'] = JSON.parse(row.cycleBounds);
  return {
    id: row.id,
    deviceId: row.mattressId,
    nightOf: row.nightOf,
    inBedAt: toIso(row.inBedAt),
    outOfBedAt: toIso(row.outOfBedAt),
    inBedMin: row.inBedMin,
    asleepMin: row.asleepMin,
    deepMin: row.deepMin,
    onsetMin: row.onsetMin,
    missingMin: row.missingMin,
    awakenings: row.awakenings,
    cycles: cycleBounds.length,
    cycleBounds,
    score: row.score,
    points: row.points,
    timeZone: row.timeZone,
    utcOffsets: JSON.parse(row.utcOffsets),
    simulated: Boolean(row.simulated),
    digest: row.digest,
  };
}

function toSession(row: ScoredSessionRow, form: SessionsQuery['epochs']): Session {
  const { inBedAt, stages, movement } = row;
  if (!stages || !movement) return toSummary(row);
  if (form === 'packed') return { ...toSummary(row), stages, movement: Array.from(movement) };
  const epochs: Session['epochs'] = [];
  movement.forEach((value, index) => {
    const stage = stageOf(stages[index]);
    if (stage) epochs.push({ t: toIso(inBedAt + index * EPOCH_MS), stage, movement: value });
  });
  return { ...toSummary(row), epochs };
}

export async function getSessions(
  { db }: Context,
  ownerId: string,
  { from, to, epochs }: SessionsQuery,
): Promise<{ sessions: Session[] }> {
  if (to < from) throw invalidField('to', 'must not be before `from`');
  if (daysBetween(from, to) > MAX_SPAN_DAYS[epochs]) {
    throw invalidField(
      'to',
      `must be at most ${MAX_SPAN_DAYS[epochs]} days after \`from\` with epochs=${epochs}`,
    );
  }
  const rows = await listSessions(db, ownerId, { from, to }, epochs !== 'none');
  return { sessions: rows.map((row) => toSession(row, epochs)) };
}

/** The last change seen: its number and its night. */
const CURSOR = /^\d{0,15}(_[\d-]*)?$/;

/** `db` must be one snapshot, so that the balance agrees with the nights. */
export async function getSessionChanges(
  db: Db,
  ownerId: string,
  { cursor = '', limit }: PageQuery,
): Promise<SessionChanges> {
  if (!CURSOR.test(cursor)) throw invalidField('cursor', 'must come from an earlier answer');
  const [seq, seenNight = ''] = cursor.split('_');
  // A restore from backup may have taken away the change that the caller saw last.
  const after = (await hasNightChange(db, ownerId, seenNight, Number(seq))) ? Number(seq) : 0;
  const found = await listNightChanges(db, ownerId, after, limit + 1);
  const changes = found.slice(0, limit);
  const last = changes.at(-1) ?? { seq: after, nightOf: seenNight };
  const nights = new Map(changes.map(({ nightOf }) => [nightOf, [] as SessionSummary[]]));
  for (const row of nights.size > 0 ? await listSessions(db, ownerId, [...nights.keys()]) : []) {
    nights.get(row.nightOf)!.push(toSummary(row));
  }
  return {
    nights: Array.from(nights, ([nightOf, sessions]) => ({ nightOf, sessions })),
    cursor: `${last.seq}_${last.nightOf}`,
    more: found.length > limit,
    fromStart: after === 0,
    balance: (await readAccountWithGoal(db, ownerId)).balance,
  };
}
