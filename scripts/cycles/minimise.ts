export interface ValueAndGradient {
  value: number;
  gradient: number[];
}

const MOVES_KEPT = 200;
const MAX_ROUNDS = 1000;
const MAX_HALVINGS = 40;
const CONVERGED_GRADIENT = 1e-2;

export function dot(a: readonly number[], b: readonly number[]): number {
  return a.reduce((sum, value, index) => sum + value * b[index]!, 0);
}

export function addScaled(a: readonly number[], b: readonly number[], scale = 1): number[] {
  return a.map((value, index) => value + scale * b[index]!);
}

interface Move {
  step: number[];
  /** How the gradient changed over the step. */
  change: number[];
}

/** The gradient, corrected for the curvature that the moves (newest first) have shown. */
function applyInverseHessian(gradient: number[], moves: readonly Move[]): number[] {
  let direction = gradient;
  const shares = moves.map(({ step, change }) => {
    const share = dot(step, direction) / dot(step, change);
    direction = addScaled(direction, change, -share);
    return share;
  });
  const [newest] = moves;
  const scale = newest
    ? dot(newest.step, newest.change) / dot(newest.change, newest.change)
    : 1 / Math.hypot(...gradient);
  return moves.reduceRight(
    (result, { step, change }, index) =>
      addScaled(result, step, shares[index]! - dot(change, result) / dot(step, change)),
    direction.map((value) => value * scale),
  );
}

/** The lowest point of a smooth, strictly convex function, by L-BFGS. */
export function minimise(
  evaluate: (point: number[]) => ValueAndGradient,
  start: number[],
): number[] {
  let point = start;
  let current = evaluate(point);
  let moves: Move[] = [];
  for (let round = 0; round < MAX_ROUNDS; round++) {
    if (Math.hypot(...current.gradient) < CONVERGED_GRADIENT) return point;
    let step = applyInverseHessian(current.gradient, moves).map((value) => -value);
    let next = evaluate(addScaled(point, step));
    for (
      let halvings = 0;
      !(Number.isFinite(next.value) && next.value < current.value);
      halvings++
    ) {
      if (halvings === MAX_HALVINGS) throw new Error('The fit found no step that improves it.');
      step = step.map((value) => value / 2);
      next = evaluate(addScaled(point, step));
    }
    moves = [{ step, change: addScaled(next.gradient, current.gradient, -1) }, ...moves].slice(
      0,
      MOVES_KEPT,
    );
    point = addScaled(point, step);
    current = next;
  }
  throw new Error('The fit did not converge.');
}
