import { isDeepStrictEqual } from 'node:util';

import { DAY_MS, findCorrection, joinRecordings, overlapMs, spanOf } from '@smart-mattress/domain';
import type { LocalDate, TimeSpan, UtcOffsets } from '@smart-mattress/domain';

import { offsetsBetween } from '../calendar/zones';
import type { Db, RecordingRow, SessionRow, Trx } from '../db/schema';
import { deleteSession, insertSession, listCorrections } from './queries';
import { listRecordings, listSessionRows } from './queries';
import { recordedSpanOf, toRecordedSession, toRecording, toSessionRow } from './sessionRows';
import type { RecordedSession } from './sessionRows';

/**
 * Nothing further than this from a session bears on its night: a day to the night's other sessions,
 * a day that one of those may last, and a day that the stay after it may last.
 */
const REACH_MS = 3 * DAY_MS;

/** A session as it is stored, or as the recordings now make it. */
interface Candidate {
  span: TimeSpan;
  nightOf: LocalDate;
  stored?: SessionRow;
  fresh?: RecordedSession;
}

export function widenSpan({ from, to }: TimeSpan, ms: number): TimeSpan {
  return { from: from - ms, to: to + ms };
}

export function coverSpans(spans: TimeSpan[]): TimeSpan {
  return {
    from: Math.min(...spans.map(({ from }) => from)),
    to: Math.max(...spans.map(({ to }) => to)),
  };
}

/** Each recording's zone holds until the next recording starts. */
function offsetsAcross(recordings: RecordingRow[]): UtcOffsets {
  return recordings
    .flatMap(({ timeZone, inBedAt }, index) =>
      offsetsBetween(timeZone, inBedAt, recordings[index + 1]?.inBedAt ?? inBedAt),
    )
    .filter(({ minutes }, index, all) => minutes !== all[index - 1]?.minutes);
}

async function listCandidates(db: Db, ownerId: string, window: TimeSpan): Promise<Candidate[]> {
  const stored = (await listSessionRows(db, ownerId, window.from - DAY_MS, window.to))
    .map((row) => ({ span: recordedSpanOf(row), nightOf: row.nightOf, stored: row }))
    .filter(({ span }) => span.to > window.from);
  // Joining may not start inside a session.
  const from = Math.min(window.from, stored[0]?.span.from ?? Infinity);
  const rows = await listRecordings(db, ownerId, from - DAY_MS, window.to);
  const fresh = joinRecordings(rows.map(toRecording), offsetsAcross(rows), from).map((joined) => {
    const span = spanOf(joined);
    const parts = rows.filter((row) => overlapMs(spanOf(row), span) > 0);
    const session = toRecordedSession(joined, parts);
    return { span, nightOf: session.nightOf, fresh: session };
  });
  return [...stored, ...fresh];
}

/** Those that overlap `changed`, and in turn all that share time or a night with one of them. */
function selectTouched(candidates: Candidate[], changed: TimeSpan): Candidate[] {
  const touched = new Set(candidates.filter(({ span }) => overlapMs(span, changed) > 0));
  for (const { span, nightOf } of touched) {
    for (const other of candidates) {
      if (other.nightOf === nightOf || overlapMs(other.span, span) > 0) touched.add(other);
    }
  }
  return [...touched];
}

/** Reads a few days around the change, and more only if its effects run to the edge of those. */
async function findTouched(db: Db, ownerId: string, changed: TimeSpan): Promise<Candidate[]> {
  for (let slack = DAY_MS; ; slack *= 4) {
    const certain = widenSpan(changed, slack);
    const candidates = await listCandidates(db, ownerId, widenSpan(certain, REACH_MS));
    const touched = selectTouched(candidates, changed);
    if (touched.every(({ span }) => span.from >= certain.from && span.to <= certain.to)) {
      return touched;
    }
  }
}

/**
 * Derives again, whole, each night that a change in `changed` touches, and returns the nights that
 * came out differently. Others are left as stored, even if an earlier release's rules made them.
 */
export async function deriveSessions(
  trx: Trx,
  ownerId: string,
  changed: TimeSpan,
): Promise<LocalDate[]> {
  const touched = await findTouched(trx, ownerId, changed);
  if (touched.length === 0) return [];
  const { from, to } = coverSpans(touched.map(({ span }) => span));
  const corrections = await listCorrections(trx, ownerId, from - DAY_MS, to);
  const before = touched.flatMap(({ stored }) => stored ?? []);
  const after = touched.flatMap(({ fresh, span }) =>
    fresh ? toSessionRow(fresh, findCorrection(span, corrections)) : [],
  );
  const notIn = (others: SessionRow[]) => (row: SessionRow) =>
    !others.some((other) => other.id === row.id && isDeepStrictEqual(other, row));
  const [gone, added] = [before.filter(notIn(after)), after.filter(notIn(before))];
  for (const { id } of gone) await deleteSession(trx, id);
  for (const row of added) await insertSession(trx, row);
  return [...new Set([...gone, ...added].map(({ nightOf }) => nightOf))];
}
