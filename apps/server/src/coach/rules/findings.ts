// Each thing that the coach can say of a night, with the condition under which it is true.
import {
  HEALTHY_RANGES,
  isFullNight,
  isShortSleep,
  QUICK_ONSET_MIN,
  SCORE_WEIGHTS,
  scorePartsOf,
  SHORT_SLEEP_MIN,
} from '@smart-mattress/domain';

import { feelingOf, type Facts } from './facts';

export const PRAISE_SCORE = 80;
/** A start this slow is told even when it is not the main problem, and is never good news. */
export const VERY_SLOW_ONSET_MIN = 45;
/** The weight of good news that just stands out. */
export const NOTABLE = 1;
/** The weight of good news that is told only when nothing stands out. */
const PLAIN = 0.5;
const { asleepMin: ENOUGH, efficiency: EFFICIENT, onsetMin: ONSET } = HEALTHY_RANGES;

/** What a sentence is filled in with. `n` is a plain number, and the others are minutes. */
export type Figures = Partial<Record<'n' | 'time' | 'nap', number>>;

interface Found {
  figures: Figures;
  weight: number;
}
type Rule = (facts: Facts) => Found | null;

function when(isTrue: boolean, figures: Figures, weight = NOTABLE): Found | null {
  return isTrue ? { figures, weight } : null;
}

/** Notable from `step` up, and the more so the further it goes. */
function beyond(name: keyof Figures, amount: number, step: number): Found | null {
  return when(amount >= step, { [name]: amount }, amount / step);
}

/** The usual, unless the sensor missed enough, now or as a rule, to spoil a comparison of amounts. */
function usualAmounts({ night, usual }: Facts): Facts['usual'] {
  return usual && night.missingMin + usual.missingMin < 15 ? usual : null;
}

export function layAwake({ efficiency, awakeMin }: Facts): boolean {
  return awakeMin > 0 && efficiency < EFFICIENT.low;
}

/** A weight is roughly the minutes of sleep that it cost. The heaviest is the night's main problem. */
const PROBLEMS = {
  noSleep: ({ night, session }) =>
    when(night.asleepMin === 0, { time: session.inBedMin }, Infinity),
  napOnly: ({ night }) =>
    when(night.main === null && night.asleepMin > 0, { time: night.asleepMin }, Infinity),
  awake: (facts) => when(layAwake(facts), { time: facts.awakeMin }, facts.awakeMin),
  // It outweighs `awake` once it is two thirds of the time awake.
  slow: ({ onsetMin }) =>
    onsetMin === null ? null : when(onsetMin > ONSET.high, { time: onsetMin }, 1.5 * onsetMin),
  short({ night, awakeMin }) {
    const tooLittleTimeInBed = ENOUGH.low - night.asleepMin - night.missingMin - awakeMin;
    return when(
      isShortSleep(night),
      { time: night.asleepMin },
      Math.max(ENOUGH.low - SHORT_SLEEP_MIN, tooLittleTimeInBed),
    );
  },
  missing: ({ night }) => when(night.missingMin >= 20, { time: night.missingMin }, 30),
  shorter(facts) {
    const { asleepMin } = facts.night;
    const time = (usualAmounts(facts)?.asleepMin ?? 0) - asleepMin;
    return when(time >= 45 && asleepMin < ENOUGH.low, { time }, 25);
  },
  feltTired: ({ night: { rating } }) => when(feelingOf(rating) === 'tired', { n: rating! }, 20),
  noDeep: ({ session }) => when(session.asleepMin > 0 && session.deepMin === 0, {}, 15),
  littleDeep({ night, session, score }) {
    const lost = SCORE_WEIGHTS.deepShare - scorePartsOf(session).deepShare;
    const isHeldBack = isFullNight(night) && score < PRAISE_SCORE && lost >= 5;
    return when(isHeldBack && session.deepMin > 0, { time: session.deepMin }, 15);
  },
  lieIn({ night, usual, keepsShiftHours }) {
    const time = usual?.shifts.risingTime ?? 0;
    const isLonger = usual !== null && night.asleepMin >= usual.asleepMin + 60;
    return when(!keepsShiftHours && isLonger && time >= 120, { time }, 5);
  },
} satisfies Record<string, Rule>;

const GOOD_NEWS = {
  best: ({ score, usual }) =>
    usual && when(usual.nights >= 7 && score > usual.bestScore, { n: usual.nights + 1 }, Infinity),
  aboveUsual: ({ score, usual }) => usual && beyond('n', score - usual.score, 5),
  longer(facts) {
    const { asleepMin } = facts.night;
    const usual = usualAmounts(facts);
    // Sleep that was gained by lying longer in bed is nothing to encourage.
    if (!usual || layAwake(facts) || asleepMin > ENOUGH.high) return null;
    return beyond('time', asleepMin - usual.asleepMin, 30);
  },
  lessAwake(facts) {
    const usual = usualAmounts(facts);
    // Not when it is merely that there was less time in bed.
    if (!usual || facts.efficiency < usual.efficiency + 3) return null;
    return beyond('time', usual.awakeMin - facts.awakeMin, 20);
  },
  deeper(facts) {
    const usual = usualAmounts(facts);
    return usual && beyond('time', facts.session.deepMin - usual.deepMin, 15);
  },
  quicker: ({ onsetMin, usual }) =>
    onsetMin && onsetMin < VERY_SLOW_ONSET_MIN && usual?.onsetMin
      ? beyond('time', usual.onsetMin - onsetMin, 10)
      : null,
  fewerWakings(facts) {
    const usual = usualAmounts(facts);
    // A few long wakings are no better than many short ones.
    if (!usual || layAwake(facts) || facts.efficiency < usual.efficiency) return null;
    return beyond('n', usual.awakenings - facts.session.awakenings, 3);
  },
  betterWeek: ({ score, usual, weekChange }) =>
    usual && when(score >= usual.score && (weekChange ?? 0) >= 4, { n: weekChange! }, PLAIN),
  steadyRising: ({ usual }) =>
    usual && when(usual.steadyRisings >= 3, { n: usual.steadyRisings }, PLAIN),
  steadyBedtime({ night, usual, keepsShiftHours, liesAwake }) {
    // Someone who lies awake is advised to go to bed when sleepy, and not by the clock.
    const isWorthKeeping = !keepsShiftHours && !liesAwake && !isShortSleep(night);
    return when(isWorthKeeping && Math.abs(usual?.shifts.bedtime ?? Infinity) <= 15, {}, PLAIN);
  },
  quick: ({ onsetMin }) =>
    onsetMin ? when(onsetMin <= QUICK_ONSET_MIN, { time: onsetMin }, PLAIN) : null,
  deep: ({ session: { deepMin, asleepMin } }) =>
    when(deepMin >= 60 && deepMin >= asleepMin / 5, { time: deepMin }, PLAIN),
  efficient: ({ session, efficiency }) =>
    when(session.missingMin === 0 && efficiency >= 90, { n: Math.round(efficiency) }, PLAIN),
} satisfies Record<string, Rule>;

export type Problem = keyof typeof PROBLEMS;
export type GoodNews = keyof typeof GOOD_NEWS;

export interface Finding<Topic> extends Found {
  topic: Topic;
}

/** Heaviest first. */
function applyRules<Topic extends string>(
  rules: Record<Topic, Rule>,
  facts: Facts,
): Finding<Topic>[] {
  return (Object.keys(rules) as Topic[])
    .flatMap((topic) => {
      const found = rules[topic](facts);
      return found ? { topic, ...found } : [];
    })
    .sort((a, b) => b.weight - a.weight);
}

export function findProblems(facts: Facts): Finding<Problem>[] {
  return applyRules(PROBLEMS, facts);
}

/** These come easily to a sleep that is cut short, so they are no good news then. */
const EASY_WHEN_SHORT: GoodNews[] = [
  'best',
  'aboveUsual',
  'betterWeek',
  'quick',
  'quicker',
  'lessAwake',
  'fewerWakings',
];

export function findGoodNews(facts: Facts, mainProblem: Problem | undefined): Finding<GoodNews>[] {
  return applyRules(GOOD_NEWS, facts).filter(
    ({ topic }) => mainProblem !== 'short' || !EASY_WHEN_SHORT.includes(topic),
  );
}
