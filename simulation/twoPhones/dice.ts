import fc from 'fast-check';

const ROLLS = 2000;

/** Seeded chance, so that a failing run repeats exactly. */
export function diceFor(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: ROLLS });
  let used = 0;
  const below = (limit: number) => rolls[used++ % ROLLS]! % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <T>(items: readonly T[]): T | undefined => items[below(items.length || 1)],
  };
}

export type Dice = ReturnType<typeof diceFor>;
