import type { Cues } from './cuesOf';
import { byPeriod, lengthCurve, MAX_NREM_STEPS, MAX_REM_STEPS, type ByPeriod } from './periods';

/** Log-odds. A division of the night into NREM and REM periods scores the sum of those it meets. */
export interface CycleModel {
  /** Per unit of a cue, at a step where REM starts, that is in REM, or that follows REM's end. */
  cues: Record<string, [starts: number, during: number, ends: number]>;
  /** At each of `LENGTH_KNOTS_MIN`. */
  lengths: ByPeriod<number[]>;
}

export interface RemBelief {
  /** Per step, the probability that a REM period starts with it. */
  starts: Float64Array;
  /** Per step, the probability that a REM period ends just before it: a cycle boundary. */
  ends: Float64Array;
  /** The expected number of periods of each length in steps. Fitting needs it. */
  lengths: ByPeriod<Float64Array>;
  /** The log of the summed odds of all divisions. Fitting needs it. */
  logTotal: number;
}

function oddsOf(cues: Cues, model: CycleModel, role: 0 | 1 | 2, count: number): Float64Array {
  const logOdds = new Float64Array(count + 1);
  for (const [name, values] of Object.entries(cues)) {
    const weight = model.cues[name]![role];
    for (let step = 0; step < count; step++) logOdds[step]! += weight * values[step]!;
  }
  return logOdds.map(Math.exp);
}

/**
 * Weighs every way to divide a night into alternating NREM and REM periods, NREM first: the
 * forward-backward algorithm of a semi-Markov conditional random field.
 */
export function remInference(model: CycleModel): (cues: Cues) => RemBelief {
  const lengthOdds = byPeriod((period) =>
    Float64Array.from(lengthCurve(period, model.lengths[period]), Math.exp),
  );

  return (cues) => {
    const count = cues.always!.length;
    const startOdds = oddsOf(cues, model, 0, count);
    const duringOdds = oddsOf(cues, model, 1, count);
    const endOdds = oddsOf(cues, model, 2, count);
    const perEdge = (): Float64Array => new Float64Array(count + 1);

    // The summed odds of the night so far, where an NREM or a REM period ends at this edge.
    const toNremEnd = perEdge();
    const toRemEnd = perEdge();
    toRemEnd[0] = 1;
    for (let from = 0; from < count; from++) {
      const nrem = from === 0 ? lengthOdds.firstNrem : lengthOdds.nrem;
      for (let to = from + 1; to <= Math.min(count, from + MAX_NREM_STEPS); to++) {
        const odds = to === count ? lengthOdds.lastNrem : nrem;
        toNremEnd[to]! += toRemEnd[from]! * odds[to - from]!;
      }
      let evidence = startOdds[from]!;
      for (let to = from + 1; to <= Math.min(count, from + MAX_REM_STEPS); to++) {
        const odds = to === count ? lengthOdds.lastRem : lengthOdds.rem;
        evidence *= duringOdds[to - 1]!;
        toRemEnd[to]! += toNremEnd[from]! * evidence * endOdds[to]! * odds[to - from]!;
      }
    }
    const total = toNremEnd[count]! + toRemEnd[count]!;

    // The same for the rest of the night, as a share of the total.
    const fromNremEnd = perEdge();
    const fromRemEnd = perEdge();
    fromNremEnd[count] = fromRemEnd[count] = 1 / total;
    const lengths = byPeriod((period) => new Float64Array(lengthOdds[period].length));
    const periods = byPeriod((period) => ({ odds: lengthOdds[period], expected: lengths[period] }));
    for (let from = count - 1; from >= 0; from--) {
      const nrem = from === 0 ? periods.firstNrem : periods.nrem;
      for (let to = from + 1; to <= Math.min(count, from + MAX_NREM_STEPS); to++) {
        const { odds, expected } = to === count ? periods.lastNrem : nrem;
        const rest = odds[to - from]! * fromNremEnd[to]!;
        fromRemEnd[from]! += rest;
        expected[to - from]! += toRemEnd[from]! * rest;
      }
      let evidence = startOdds[from]!;
      for (let to = from + 1; to <= Math.min(count, from + MAX_REM_STEPS); to++) {
        const { odds, expected } = to === count ? periods.lastRem : periods.rem;
        evidence *= duringOdds[to - 1]!;
        const rest = evidence * endOdds[to]! * odds[to - from]! * fromRemEnd[to]!;
        fromNremEnd[from]! += rest;
        expected[to - from]! += toNremEnd[from]! * rest;
      }
    }

    const ends = toRemEnd.slice(0, count).map((odds, step) => odds * fromRemEnd[step]!);
    ends[0] = 0;
    const starts = toNremEnd.slice(0, count).map((odds, step) => odds * fromNremEnd[step]!);
    return { starts, ends, lengths, logTotal: Math.log(total) };
  };
}
