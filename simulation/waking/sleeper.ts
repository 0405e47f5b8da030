import { toTimeOfDay } from '@smart-mattress/domain';
import type { Reading } from '@smart-mattress/mattress';

import type { Dice } from '../twoPhones/dice';

const HABITS = [
  'light',
  'light',
  'light',
  'light',
  'deep',
  'awake',
  'empty',
  'missed',
  null,
] as const;

/** Spells of sleep with brief stirrings, of an empty bed, and of a sensor that fails or is silent. */
export function createSensor(dice: Dice) {
  let habit: (typeof HABITS)[number] = 'light';
  return (): Reading | null => {
    if (dice.chance(4)) habit = dice.pick(HABITS) ?? null;
    if (habit === null || habit === 'empty' || habit === 'missed') return habit;
    return { stage: dice.chance(4) ? 'awake' : habit, movement: 0 };
  };
}

/** Times close enough together for runs, windows and faults to meet. */
export function anySchedule(dice: Dice, date: string) {
  const isAlarm = dice.chance(70);
  return {
    type: isAlarm ? 'alarm' : 'heater',
    time: toTimeOfDay(5 * 60 + 35 + dice.below(18) * 5),
    days: [0, 1, 2, 3, 4, 5, 6],
    level: 1 + dice.below(3),
    enabled: dice.chance(92),
    label: dice.chance(5) ? 'refused' : null,
    wakeWindowMin: isAlarm ? dice.pick([0, 0, 10, 20, 30]) : 0,
    skipDates: dice.chance(8) ? [date] : [],
  };
}

export function anyCommand(dice: Dice, hasAlarm: boolean) {
  if (hasAlarm) return { kind: 'stop', payload: dice.chance(40) ? { snoozeMin: 9 } : {} };
  if (dice.chance(25)) return { kind: 'setMotion', payload: { program: 'relax' } };
  return { kind: 'setHeater', payload: { on: dice.chance(80), level: 1 + dice.below(3) } };
}
