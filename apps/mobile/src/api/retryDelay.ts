import { SECOND_MS } from '@smart-mattress/domain';

const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 15 * SECOND_MS;

/** Doubles with each failure, and is jittered so that phones do not all return at once. */
export function retryDelay(failures: number): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  return ceiling * (0.5 + Math.random() / 2);
}
