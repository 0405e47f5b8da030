/** What knot `index` contributes at `x` to a curve that is straight between knots, flat outside. */
export function knotShare(knots: readonly number[], index: number, x: number): number {
  const knot = knots[index]!;
  const neighbour = knots[x < knot ? index - 1 : index + 1];
  return neighbour === undefined ? 1 : Math.max(0, (neighbour - x) / (neighbour - knot));
}
