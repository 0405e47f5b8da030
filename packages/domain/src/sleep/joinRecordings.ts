import { HOUR_MS } from '../time';
import { EPOCH_MS, firstSleepEpoch, MAX_EPOCHS, outOfBedAt, STAGE_CODES } from './recording';
import type { Recording } from './recording';

export const JOIN_GAP_MS = HOUR_MS;

/**
 * Of two recordings with the same start, whether `a` is the one that counts.
 * Equal lengths go by content, so that upload order cannot matter.
 */
export function supersedes(a: Recording, b: Recording): boolean {
  if (a.stages.length !== b.stages.length) return a.stages.length > b.stages.length;
  return a.stages + a.movement.join() > b.stages + b.movement.join();
}

function hasSleep(recording: Recording): boolean {
  return firstSleepEpoch(recording.stages) >= 0;
}

function onePerStart(recordings: readonly Recording[]): Recording[] {
  const byStart = new Map<number, Recording>();
  for (const recording of recordings) {
    const rival = byStart.get(recording.inBedAt);
    if (!rival || supersedes(recording, rival)) byStart.set(recording.inBedAt, recording);
  }
  return [...byStart.values()].sort((a, b) => a.inBedAt - b.inBedAt);
}

/** Null when `next` starts too late, or would make the session longer than a day. */
function extend(session: Recording, next: Recording): Recording | null {
  if (next.inBedAt - outOfBedAt(session) > JOIN_GAP_MS) return null;
  const gap = Math.round((next.inBedAt - outOfBedAt(session)) / EPOCH_MS);
  const awake = Math.max(0, gap);
  const overlap = Math.max(0, -gap);
  const stages = session.stages + STAGE_CODES.awake.repeat(awake) + next.stages.slice(overlap);
  if (stages.length > MAX_EPOCHS) return null;
  const movement = session.movement.concat(Array(awake).fill(0), next.movement.slice(overlap));
  return { inBedAt: session.inBedAt, stages, movement };
}

/** The session that starts with `ordered[first]`, and the index of its last recording. */
function takeSession(ordered: readonly Recording[], first: number): [Recording, number] {
  let session = ordered[first]!;
  let last = first;
  if (!hasSleep(session)) return [session, last];
  // `reach` also holds sleepless recordings, which count only once more sleep follows them.
  let reach: Recording | null = session;
  for (let index = first + 1; index < ordered.length; index++) {
    const next = ordered[index]!;
    reach = extend(reach, next);
    if (!reach) break;
    if (hasSleep(next) || reach.stages.length === session.stages.length) {
      [session, last] = [reach, index];
    }
  }
  return [session, last];
}

/** The sessions that one owner's recordings make, by start, whatever order they come in. */
export function joinRecordings(recordings: readonly Recording[]): Recording[] {
  const ordered = onePerStart(recordings);
  const sessions: Recording[] = [];
  for (let first = 0; first < ordered.length;) {
    const [session, last] = takeSession(ordered, first);
    sessions.push(session);
    first = last + 1;
  }
  return sessions;
}
