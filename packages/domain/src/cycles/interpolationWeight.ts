/**
 * The weight of `knots[index]` when a value at `x` is interpolated linearly between the knots.
 * Outside them, the nearest knot has all the weight.
 */
export function interpolationWeight(knots: readonly number[], index: number, x: number): number {
  const knot = knots[index]!;
  const neighbour = knots[x < knot ? index - 1 : index + 1];
  return neighbour === undefined ? 1 : Math.max(0, (neighbour - x) / (neighbour - knot));
}
