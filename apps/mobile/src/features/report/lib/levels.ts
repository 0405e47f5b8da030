const MOST_BANDS = 5;

/** Round values that enclose `low` to `high`, ascending, by the finest of `steps` that needs few. */
export function levelsBetween(low: number, high: number, steps: readonly number[]): number[] {
  const bandsBy = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((one) => bandsBy(one) <= MOST_BANDS) ?? steps.at(-1)!;
  const first = Math.floor(low / step);
  return Array.from({ length: Math.max(1, bandsBy(step)) + 1 }, (_, band) => (first + band) * step);
}
