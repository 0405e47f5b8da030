import { DAYS_PER_WEEK, HEALTHY_RANGES } from '@smart-mattress/domain';

import type { Facts } from './facts';
import { layAwake, type Problem } from './findings';

export type Advice =
  | 'checkSensor'
  | 'keepSignal'
  | 'sleptElsewhere'
  | 'riseSteadily'
  | 'riseSteadilyOnShifts'
  | 'keepRisingSteadily'
  | 'whenAwake'
  | 'windDown'
  | 'trimStart'
  | 'sleepByDay'
  | 'makeTime'
  | 'makeTimeOnShifts'
  | 'evenOut'
  | 'deepen'
  | 'goGently'
  | 'keepGoing';

/** Under this efficiency the time awake is the whole point of a comment. */
export const SEVERE_EFFICIENCY = 60;
/** In a spell of lying awake, a steady rising time is suggested once in this many nights. */
const REMINDER_NIGHTS = 3;

function riseSteadily({ keepsShiftHours, usual }: Facts): Advice {
  if (usual && usual.steadyRisings >= DAYS_PER_WEEK) return 'keepRisingSteadily';
  return keepsShiftHours ? 'riseSteadilyOnShifts' : 'riseSteadily';
}

/** The only way to advice that adds time in bed. */
function addTimeInBed(facts: Facts, advice: 'makeTime' | 'evenOut'): Advice {
  if (facts.liesAwake) return riseSteadily(facts);
  return facts.keepsShiftHours ? 'makeTimeOnShifts' : advice;
}

function answerLyingAwake(facts: Facts, otherwise: Advice): Advice {
  const { layAwakeLately, efficiency, turn } = facts;
  const isDue = !layAwakeLately || efficiency < SEVERE_EFFICIENCY || turn % REMINDER_NIGHTS === 0;
  return layAwake(facts) && isDue ? riseSteadily(facts) : suitTheHour(facts, otherwise);
}

function suitTheHour({ isDaySleep }: Facts, byNight: Advice): Advice {
  return isDaySleep ? 'sleepByDay' : byNight;
}

/** Far slower than a sleeper who has no trouble with it, so the time may not have been spent trying. */
function mayHaveBeenReading({ onsetMin, usual }: Facts): boolean {
  const usualMin = usual?.onsetMin ?? Infinity;
  const { onsetMin: healthyOnset, efficiency: healthyEfficiency } = HEALTHY_RANGES;
  return (
    usualMin <= healthyOnset.high &&
    usual!.efficiency >= healthyEfficiency.low &&
    onsetMin! >= usualMin + 40
  );
}

const ANSWERS: Record<Problem, (facts: Facts) => Advice> = {
  noSleep: () => 'checkSensor',
  napOnly: () => 'sleptElsewhere',
  missing: () => 'keepSignal',
  awake(facts) {
    const onsetMin = facts.onsetMin ?? 0;
    const isAboutStart =
      onsetMin > HEALTHY_RANGES.onsetMin.high &&
      (2 * onsetMin > facts.awakeMin || facts.turn % 2 === 0);
    return answerLyingAwake(facts, isAboutStart ? 'windDown' : 'whenAwake');
  },
  slow: (facts) => (mayHaveBeenReading(facts) ? 'trimStart' : answerLyingAwake(facts, 'windDown')),
  short: (facts) => addTimeInBed(facts, 'makeTime'),
  shorter: (facts) => addTimeInBed(facts, 'makeTime'),
  lieIn: (facts) => addTimeInBed(facts, 'evenOut'),
  feltTired: () => 'goGently',
  noDeep: (facts) => suitTheHour(facts, 'deepen'),
  littleDeep: (facts) => suitTheHour(facts, 'deepen'),
};

export function chooseAdvice(facts: Facts, problem: Problem | undefined): Advice {
  return problem ? ANSWERS[problem](facts) : 'keepGoing';
}
