import { toIso } from '../time';
import { epochAt, overlapMs, sliceRecording, type Recording, type TimeSpan } from './recording';

/** What the sleeper says of a session. `from` and `to` are ISO instants. */
export interface Correction {
  /** True when it was someone else. False says that it was the sleeper, which ends the asking. */
  excluded?: boolean;
  from?: string;
  to?: string;
}

/** A correction is tied to the time that its session covered, since growth and joins change the id. */
export interface PlacedCorrection {
  span: TimeSpan;
  correction: Correction;
}

export function isTrim(correction: Correction | null): boolean {
  return correction?.from !== undefined || correction?.to !== undefined;
}

/** Whether to mark the session as corrected. Saying "it was me" changes nothing, so it is not. */
export function isCorrected({ correction }: { correction: Correction | null }): boolean {
  return correction?.excluded === true || isTrim(correction);
}

/** Whether a correction is about this session: they share at least half of the shorter one. */
export function isPlacedOn({ span }: PlacedCorrection, session: TimeSpan): boolean {
  return 2 * overlapMs(span, session) >= Math.min(span.to - span.from, session.to - session.from);
}

/**
 * The correction of a session, from all of its owner's. Where corrected sessions have joined, the
 * whole runs from the first part that was the sleeper's to the last, each trimmed at its outer end.
 */
export function findCorrection(
  session: TimeSpan,
  corrections: readonly PlacedCorrection[],
): Correction | null {
  const parts = corrections
    .filter((placed) => isPlacedOn(placed, session))
    .sort((a, b) => a.span.from - b.span.from);
  if (parts.length <= 1) return parts[0]?.correction ?? null;

  const own = parts.filter(({ correction }) => !correction.excluded);
  const [first, last] = [own[0], own.at(-1)];
  if (!first || !last) return { excluded: true };
  const from = first.correction.from ?? (first === parts[0] ? null : toIso(first.span.from));
  const to = last.correction.to ?? (last === parts.at(-1) ? null : toIso(last.span.to));
  return { ...(from && { from }), ...(to && { to }) };
}

type Stages = Pick<Recording, 'inBedAt' | 'stages'>;

function epochsAskedFor(recorded: Stages, correction: Correction | null): [number, number] {
  const { length } = recorded.stages;
  const edgeAt = (instant: string): number =>
    Math.min(length, Math.max(0, epochAt(recorded, Date.parse(instant))));
  const { from, to } = correction ?? {};
  return [from ? edgeAt(from) : 0, to ? edgeAt(to) : length];
}

/** The field at fault when a trim would leave nothing, and otherwise null. */
export function findEmptyingField(recorded: Stages, correction: Correction): 'from' | 'to' | null {
  const [start, end] = epochsAskedFor(recorded, correction);
  if (start < end) return null;
  return start === recorded.stages.length ? 'from' : 'to';
}

/** The epochs `[start, end)` that a correction keeps. A trim that would keep none is ignored. */
export function keptEpochs(recorded: Stages, correction: Correction | null): [number, number] {
  const [start, end] = epochsAskedFor(recorded, correction);
  return start < end ? [start, end] : [0, recorded.stages.length];
}

export function applyCorrection(recorded: Recording, correction: Correction | null): Recording {
  return sliceRecording(recorded, ...keptEpochs(recorded, correction));
}
