import { HOUR_MS, MINUTE_MS, toWallTime, type UtcOffsets } from '../time';
import { countSleepEpochs, EPOCH_MS, epochAt, EPOCHS_PER_MINUTE, MAX_EPOCHS } from './recording';
import { middleOf, outOfBedAt, sliceRecording, STAGE_CODES } from './recording';
import type { Recording, TimeSpan } from './recording';
import { MIN_SCORED_MIN } from './score';

/** Less sleep than this is more likely a still sitter than a sleeper. */
export const MIN_SLEEP_MIN = 5;
/** A nap is shorter than this in bed. */
export const MAX_NAP_MIN = 3 * 60;
export const JOIN_GAP_MS = HOUR_MS;
/** In the small hours, someone who is up for this long is still in the middle of their night. */
export const NIGHT_JOIN_GAP_MS = 3 * HOUR_MS;
const SMALL_HOURS_END_AT = '05:00';
const DOZE_GAP_MS = 5 * MINUTE_MS;
const SLEEPLESS_GAP_MS = 15 * MINUTE_MS;

/**
 * Of two recordings with the same start, whether `a` is the one that counts.
 * Equal lengths go by content, so that upload order cannot matter.
 */
export function supersedes(a: Recording, b: Recording): boolean {
  if (a.stages.length !== b.stages.length) return a.stages.length > b.stages.length;
  return a.stages + a.movement.join() > b.stages + b.movement.join();
}

function keepOnePerStart(recordings: readonly Recording[]): Recording[] {
  const byStart = new Map<number, Recording>();
  for (const recording of recordings) {
    const rival = byStart.get(recording.inBedAt);
    if (!rival || supersedes(recording, rival)) byStart.set(recording.inBedAt, recording);
  }
  return [...byStart.values()].sort((a, b) => a.inBedAt - b.inBedAt);
}

/** A gap counts as awake. Where the two overlap, `first` stands. */
function append(first: Recording, next: Recording): Recording {
  const gap = epochAt(first, next.inBedAt) - first.stages.length;
  const awake = Math.max(0, gap);
  const rest = sliceRecording(next, Math.max(0, -gap));
  return {
    inBedAt: first.inBedAt,
    stages: first.stages + STAGE_CODES.awake.repeat(awake) + rest.stages,
    movement: first.movement.concat(Array(awake).fill(0), rest.movement),
  };
}

/** Undoes the controller's cuts. An unbroken run is cut again after each 24 hours. */
function mergeUploads(ordered: readonly Recording[]): Recording[] {
  const runs: Recording[] = [];
  for (const next of ordered) {
    const last = runs.at(-1);
    const continues = last !== undefined && next.inBedAt - outOfBedAt(last) < MINUTE_MS;
    const run = continues ? append(runs.pop()!, next) : next;
    runs.push(sliceRecording(run, 0, MAX_EPOCHS));
    for (let start = MAX_EPOCHS; start < run.stages.length; start += MAX_EPOCHS) {
      runs.push(sliceRecording(run, start, start + MAX_EPOCHS));
    }
  }
  return runs;
}

interface Gap extends TimeSpan {
  sides: [Recording, Recording];
  /** The parts that lie in it, and would keep their epochs. */
  between: readonly Recording[];
}

interface JoinRule {
  joins: (part: Recording) => boolean;
  bridges: (gap: Gap) => boolean;
}

/** Joins neighbours by the rule, from the earliest on, up to 24 hours. Other parts stay as they are. */
function joinParts(parts: readonly Recording[], { joins, bridges }: JoinRule): Recording[] {
  const joined: Recording[] = [];
  let openIndex = -1;
  for (const part of parts) {
    joined.push(part);
    if (!joins(part)) continue;
    const open = joined[openIndex];
    const isJoined =
      open !== undefined &&
      epochAt(open, part.inBedAt) + part.stages.length <= MAX_EPOCHS &&
      bridges({
        from: outOfBedAt(open),
        to: part.inBedAt,
        sides: [open, part],
        between: joined.slice(openIndex + 1, -1),
      });
    if (isJoined) joined.push(joined.splice(openIndex).reduce(append));
    openIndex = joined.length - 1;
  }
  return joined;
}

function hasSleep({ stages }: Recording): boolean {
  return countSleepEpochs(stages) >= MIN_SLEEP_MIN * EPOCHS_PER_MINUTE;
}

function longestGapAt(gap: TimeSpan, offsets: UtcOffsets): number {
  const isInSmallHours = toWallTime(offsets, middleOf(gap)).time < SMALL_HOURS_END_AT;
  return isInSmallHours ? NIGHT_JOIN_GAP_MS : JOIN_GAP_MS;
}

/** Two sleeps, each as brief as a nap, that hold too much sleep for one and at least twice the gap. */
function breaksOneSleep({ from, to, sides }: Gap): boolean {
  const napMs = MAX_NAP_MIN * MINUTE_MS;
  const asleepMs = EPOCH_MS * sides.reduce((sum, { stages }) => sum + countSleepEpochs(stages), 0);
  const areBrief = sides.every(({ stages }) => stages.length * EPOCH_MS < napMs);
  return areBrief && asleepMs >= Math.max(napMs, 2 * (to - from));
}

/** What was recorded from `from` on. An empty recording there makes the earlier ones overlap it. */
function startingAt(ordered: readonly Recording[], from: number): Recording[] {
  const later = ordered.filter((recording) => outOfBedAt(recording) > from);
  const isUnderWay = later.some(({ inBedAt }) => inBedAt < from);
  return isUnderWay ? [{ inBedAt: from, stages: '', movement: [] }, ...later] : later;
}

/**
 * The sessions that one owner's recordings make, by start, however they were cut and ordered.
 * `from` leaves out all before it. That changes no later session, unless it lies inside one.
 */
export function joinRecordings(
  recordings: readonly Recording[],
  offsets: UtcOffsets,
  from = -Infinity,
): Recording[] {
  const stays = joinParts(mergeUploads(startingAt(keepOnePerStart(recordings), from)), {
    joins: ({ stages }) => countSleepEpochs(stages) > 0,
    bridges: (gap) => gap.to - gap.from <= DOZE_GAP_MS,
  });
  const nearOnesJoined = joinParts(stays, {
    joins: hasSleep,
    bridges: (gap) => gap.to - gap.from <= longestGapAt(gap, offsets),
  });
  const withSleepJoined = joinParts(nearOnesJoined, { joins: hasSleep, bridges: breaksOneSleep });
  const sleeps = new Set(withSleepJoined.filter(hasSleep));
  return joinParts(withSleepJoined, {
    joins: (part) => !sleeps.has(part),
    bridges: ({ from, to, between }) => between.length === 0 && to - from <= SLEEPLESS_GAP_MS,
  }).filter((part) => sleeps.has(part) || part.stages.length >= MIN_SCORED_MIN * EPOCHS_PER_MINUTE);
}
