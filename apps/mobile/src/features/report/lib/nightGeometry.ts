import { STAGE_CODES, type StageRun } from '@smart-mattress/domain';

/** A run is drawn at least this wide, so that half a minute awake shows in a whole day. */
export const THINNEST_BAR = 1.5;
const MOVEMENT_PITCH = 2.5;

export interface Bar {
  x: number;
  width: number;
}

/** One lane's bars. Each stage has a lane of its own, so a widened bar hides no other stage. */
export function barsOf(runs: readonly StageRun[], epochCount: number, width: number): Bar[] {
  const scale = width / epochCount;
  const bars: Bar[] = [];
  for (const { start, end } of runs) {
    const drawn = Math.max(THINNEST_BAR, (end - start) * scale);
    const x = Math.min(width - drawn, Math.max(0, ((start + end) * scale - drawn) / 2));
    const last = bars.at(-1);
    if (last && x <= last.x + last.width) last.width = Math.max(last.width, x + drawn - last.x);
    else bars.push({ x, width: drawn });
  }
  return bars;
}

/** Each column shows its epochs' highest movement. A column of missed epochs is left out. */
export function movementColumns(
  stages: string,
  movement: readonly number[],
  width: number,
): (Bar & { peak: number })[] {
  const perColumn = Math.ceil((stages.length * MOVEMENT_PITCH) / width);
  const scale = width / stages.length;
  const columns = [];
  for (let start = 0; start < stages.length; start += perColumn) {
    const end = Math.min(stages.length, start + perColumn);
    let peak = -1;
    for (let epoch = start; epoch < end; epoch++) {
      if (stages[epoch] !== STAGE_CODES.missed) peak = Math.max(peak, movement[epoch] ?? 0);
    }
    const drawn = Math.max(THINNEST_BAR, (end - start) * scale);
    if (peak >= 0) columns.push({ x: Math.min(start * scale, width - drawn), width: drawn, peak });
  }
  return columns;
}

export function epochAtX(x: number, epochCount: number, width: number): number {
  return Math.min(epochCount - 1, Math.max(0, Math.floor((x / width) * epochCount)));
}
