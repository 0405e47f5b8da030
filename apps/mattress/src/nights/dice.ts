import { hash } from 'node:crypto';

import { randomLcg, randomLogNormal, randomNormal } from 'd3-random';

export interface Dice {
  uniform: () => number;
  normal: (mean: number, deviation: number) => number;
  /** Log-normal: positive, with a long tail above `median`. */
  around: (median: number, spread: number) => number;
}

/** The same words always give the same throws. */
export function diceFor(...words: (string | number)[]): Dice {
  // Hashed, because neighbouring seeds give this generator similar first draws.
  const uniform = randomLcg(hash('sha256', words.join(' '), 'buffer').readUInt32BE());
  return {
    uniform,
    normal: (mean, deviation) => randomNormal.source(uniform)(mean, deviation)(),
    around: (median, spread) => randomLogNormal.source(uniform)(Math.log(median), spread)(),
  };
}
