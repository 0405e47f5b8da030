export interface Slope {
  value: number;
  gradient: number[];
}

const MEMORY = 200;
const MAX_ROUNDS = 1000;
const MAX_HALVINGS = 40;
const FLAT_GRADIENT = 1e-2;

export function dot(a: readonly number[], b: readonly number[]): number {
  return a.reduce((sum, value, index) => sum + value * b[index]!, 0);
}

export function plus(a: readonly number[], b: readonly number[], times = 1): number[] {
  return a.map((value, index) => value + times * b[index]!);
}

interface Move {
  step: number[];
  /** How the gradient changed over the step. */
  change: number[];
}

/** The gradient, corrected for the curvature that the moves (newest first) have shown. */
function uphill(gradient: number[], moves: readonly Move[]): number[] {
  let direction = gradient;
  const shares = moves.map(({ step, change }) => {
    const share = dot(step, direction) / dot(step, change);
    direction = plus(direction, change, -share);
    return share;
  });
  const [newest] = moves;
  const scale = newest
    ? dot(newest.step, newest.change) / dot(newest.change, newest.change)
    : 1 / Math.hypot(...gradient);
  return moves.reduceRight(
    (result, { step, change }, index) =>
      plus(result, step, shares[index]! - dot(change, result) / dot(step, change)),
    direction.map((value) => value * scale),
  );
}

/** The lowest point of a smooth, strictly convex function, by L-BFGS. */
export function minimise(slopeAt: (point: number[]) => Slope, start: number[]): number[] {
  let point = start;
  let here = slopeAt(point);
  let moves: Move[] = [];
  for (let round = 0; round < MAX_ROUNDS; round++) {
    if (Math.hypot(...here.gradient) < FLAT_GRADIENT) return point;
    let step = uphill(here.gradient, moves).map((value) => -value);
    let next = slopeAt(plus(point, step));
    for (let halvings = 0; !(Number.isFinite(next.value) && next.value < here.value); halvings++) {
      if (halvings === MAX_HALVINGS) throw new Error('The fit found no way downhill.');
      step = step.map((value) => value / 2);
      next = slopeAt(plus(point, step));
    }
    moves = [{ step, change: plus(next.gradient, here.gradient, -1) }, ...moves].slice(0, MEMORY);
    point = plus(point, step);
    here = next;
  }
  throw new Error('The fit did not converge.');
}
