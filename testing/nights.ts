import type { RecordingUpload } from '@smart-mattress/contract';
import { EPOCHS_PER_MINUTE } from '@smart-mattress/domain';

/** Minutes; halves are allowed. */
export interface NightTotals {
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  onsetMin: number;
}

/** Scores 95 and earns 45 points. */
export const STANDARD_TOTALS: NightTotals = {
  inBedMin: 480,
  asleepMin: 432,
  deepMin: 108,
  onsetMin: 10,
};

const CYCLE_EPOCHS = 90 * EPOCHS_PER_MINUTE;
const MOVEMENT: Record<string, number> = { a: 40, l: 5, d: 0 };

/** A recording with exactly these totals, laid out in even cycles that each end awake. */
export function nightFromTotals(inBedAt: string, totals: NightTotals): RecordingUpload {
  const onset = totals.onsetMin * EPOCHS_PER_MINUTE;
  const deep = totals.deepMin * EPOCHS_PER_MINUTE;
  const light = totals.asleepMin * EPOCHS_PER_MINUTE - deep;
  const awake = totals.inBedMin * EPOCHS_PER_MINUTE - onset - deep - light;
  if (Math.min(light, awake) < 0) throw new Error(`Impossible totals: ${JSON.stringify(totals)}`);

  const cycles = Math.max(1, Math.round((deep + light) / CYCLE_EPOCHS));
  let stages = 'a'.repeat(onset);
  for (let cycle = 0; cycle < cycles; cycle++) {
    const share = (epochs: number) =>
      Math.floor((epochs * (cycle + 1)) / cycles) - Math.floor((epochs * cycle) / cycles);
    const descent = Math.floor(share(light) / 4);
    stages += 'l'.repeat(descent) + 'd'.repeat(share(deep));
    stages += 'l'.repeat(share(light) - descent) + 'a'.repeat(share(awake));
  }
  return { inBedAt, stages, movement: Array.from(stages, (code) => MOVEMENT[code]!) };
}

/** By default it is "last night" at the stand-in's default time. */
export function standardNight(inBedAt = '2027-01-10T23:00:00+09:00'): RecordingUpload {
  return nightFromTotals(inBedAt, STANDARD_TOTALS);
}
