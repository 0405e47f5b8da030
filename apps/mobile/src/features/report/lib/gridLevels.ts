const MAX_BANDS = 5;

/** Ascending grid values that enclose `low` to `high`, at the finest step that fits `MAX_BANDS`. */
export function gridLevels(low: number, high: number, steps: readonly number[]): number[] {
  const bandsBy = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((one) => bandsBy(one) <= MAX_BANDS) ?? steps.at(-1)!;
  const first = Math.floor(low / step);
  return Array.from({ length: Math.max(1, bandsBy(step)) + 1 }, (_, band) => (first + band) * step);
}
