import { EPOCHS_PER_MINUTE, firstSleepEpoch } from './recording';
import { stageRunsOf, type StageRun } from './stageRuns';
import { isOnsetKnown, totalsOf } from './totalsOf';

const LONG_WAKING_EPOCHS = 20 * EPOCHS_PER_MINUTE;
const SLOW_START_MIN = 45;
const MOST_OF_DEEP = 0.75;

/** What stands out in a night, and the epochs `[start, end)` that it speaks of. */
export interface Takeaway {
  kind: 'noSleep' | 'longWaking' | 'slowStart' | 'noDeep' | 'earlyDeep' | 'longestSleep';
  start: number;
  end: number;
}

type Span = Pick<StageRun, 'start' | 'end'>;

function longest(spans: readonly Span[]): Span {
  const { start, end } = spans.reduce(
    (best, span) => (span.end - span.start > best.end - best.start ? span : best),
    { start: 0, end: 0 },
  );
  return { start, end };
}

/** The first of the kinds, in the order of their type, that is true of the night. */
export function takeawayOf(stages: string): Takeaway {
  const whole = { start: 0, end: stages.length };
  const onset = firstSleepEpoch(stages);
  if (onset < 0) return { kind: 'noSleep', ...whole };

  const sleeps = stageRunsOf(stages.replaceAll('d', 'l')).filter(({ stage }) => stage === 'light');
  const lastSleep = sleeps.at(-1)!.end;
  const runs = stageRunsOf(stages);
  const waking = longest(
    runs.filter(({ stage, start }) => stage === 'awake' && start > onset && start < lastSleep),
  );
  if (waking.end - waking.start >= LONG_WAKING_EPOCHS) return { kind: 'longWaking', ...waking };
  const totals = totalsOf(stages);
  if (isOnsetKnown(totals) && totals.onsetMin >= SLOW_START_MIN) {
    return { kind: 'slowStart', start: 0, end: onset };
  }

  const deep = [...stages.matchAll(/d/g)];
  if (deep.length === 0) return { kind: 'noDeep', ...whole };
  const mostDeepBy = deep[Math.ceil(deep.length * MOST_OF_DEEP) - 1]!.index + 1;
  if (mostDeepBy <= (onset + lastSleep) / 2) {
    return { kind: 'earlyDeep', start: onset, end: mostDeepBy };
  }
  return { kind: 'longestSleep', ...longest(sleeps) };
}
