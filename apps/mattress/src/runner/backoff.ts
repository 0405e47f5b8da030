import { SECOND_MS } from '@smart-mattress/domain';

const FIRST_MS = SECOND_MS;
const LONGEST_MS = 30 * SECOND_MS;

/**
 * The pause after `failures` failures in a row, for `dice` in [0, 1). It is spread over the whole
 * range, so that a fleet that lost its server together does not come back together.
 */
export function backoffMs(failures: number, dice: number): number {
  return dice * Math.min(LONGEST_MS, FIRST_MS * 2 ** failures);
}
