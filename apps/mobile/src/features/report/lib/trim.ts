import {
  EPOCH_MS,
  epochAt,
  EPOCHS_PER_MINUTE,
  MINUTE_MS,
  toIso,
  toWallTime,
} from '@smart-mattress/domain';
import type { Correction, Recording, TimeOfDay, UtcOffsets } from '@smart-mattress/domain';

/** The epochs `[from, to)` of a recording that are kept. */
export type Trim = Record<TrimEnd, number>;
export type TrimEnd = 'from' | 'to';

/** A finger covers many minutes of the graph, so a drag moves by round times. */
const DRAG_STEP_MS = 5 * MINUTE_MS;

/** Moves the end that is nearer to `share` of the way through the recording there. */
export function dragTrim(recording: Recording, trim: Trim, share: number): Trim {
  const { length } = recording.stages;
  const instant = recording.inBedAt + share * length * EPOCH_MS;
  const stepped = epochAt(recording, Math.round(instant / DRAG_STEP_MS) * DRAG_STEP_MS);
  // At either edge the whole is kept, whatever the round time nearest to it.
  const epoch = share > 0 && share < 1 ? stepped : Math.sign(share) * length;
  if (share * length < (trim.from + trim.to) / 2) {
    return { ...trim, from: Math.max(0, Math.min(epoch, trim.to - EPOCHS_PER_MINUTE)) };
  }
  return { ...trim, to: Math.min(length, Math.max(epoch, trim.from + EPOCHS_PER_MINUTE)) };
}

/** The epochs, both included, between which an end can be put. */
export function limitsOfEnd(recording: Recording, trim: Trim, end: TrimEnd): [number, number] {
  if (end === 'from') return [0, trim.to - EPOCHS_PER_MINUTE];
  return [trim.from + EPOCHS_PER_MINUTE, recording.stages.length];
}

/** Null when the clock never showed `time` within the end's limits. If it did twice, the nearer counts. */
export function setTrimTime(
  recording: Recording & { utcOffsets: UtcOffsets },
  trim: Trim,
  end: TrimEnd,
  time: TimeOfDay,
): Trim | null {
  const [first, last] = limitsOfEnd(recording, trim, end);
  const showsTime = (epoch: number): boolean =>
    toWallTime(recording.utcOffsets, recording.inBedAt + epoch * EPOCH_MS).time === time;
  if (showsTime(trim[end])) return trim;
  const [nearest] = Array.from({ length: last - first + 1 }, (_, index) => first + index)
    .filter((epoch) => showsTime(epoch) && (epoch === first || !showsTime(epoch - 1)))
    .sort((a, b) => Math.abs(a - trim[end]) - Math.abs(b - trim[end]));
  if (nearest === undefined) return null;
  // The recording's last minute means its very end, and not half a minute less.
  const isLastMinute = nearest + 1 === recording.stages.length && showsTime(nearest + 1);
  return { ...trim, [end]: isLastMinute ? nearest + 1 : nearest };
}

/** An end that is not moved is left open, so that the session can still grow there. */
export function trimToCorrection({ inBedAt, stages }: Recording, { from, to }: Trim): Correction {
  return {
    ...(from > 0 && { from: toIso(inBedAt + from * EPOCH_MS) }),
    ...(to < stages.length && { to: toIso(inBedAt + to * EPOCH_MS) }),
  };
}
