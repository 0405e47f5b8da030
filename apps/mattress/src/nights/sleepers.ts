import { daysBetween, weekdayOf, type LocalDate } from '@smart-mattress/domain';

import type { Dice } from './dice';

const FRIDAY = 5;
const SATURDAY = 6;
const ROUGH_NIGHT_CHANCE = 0.18;
/** Four day shifts or days off, then four night shifts. */
const ROTA_DAYS = 8;

/** Times are minutes from the midnight that begins the night's date. */
export interface SleepPlan {
  bedtimeMin: number;
  riseMin: number;
  /** From 0, a sound sleep, to 1 and over, a broken one. */
  unrest: number;
}

const evening = (hour: number, minute = 0): number => hour * 60 + minute;
const nextDay = (hour: number, minute = 0): number => evening(24 + hour, minute);

export function dayNumberOf(date: LocalDate): number {
  return daysBetween('1900-01-01', date);
}

function isWeekend(date: LocalDate): boolean {
  return [FRIDAY, SATURDAY].includes(weekdayOf(date));
}

function planOfficeHours(dice: Dice, date: LocalDate): SleepPlan {
  const isRough = dice.uniform() < ROUGH_NIGHT_CHANCE;
  const unrest = isRough ? 0.55 + 0.45 * dice.uniform() : 0.5 * dice.uniform();
  return {
    unrest,
    bedtimeMin: dice.normal(evening(23, isWeekend(date) ? 55 : 0) + 30 * unrest, 22),
    riseMin: dice.normal(isWeekend(date) ? nextDay(8, 10) : nextDay(6, 45), 16),
  };
}

/** The made-up people. `unbroken` keeps the `ordinary` hours, and is in bed only to sleep. */
export const SLEEPERS = {
  ordinary: planOfficeHours,
  unbroken: planOfficeHours,
  short: (dice, date) => ({
    unrest: 0.3 * dice.uniform(),
    bedtimeMin: dice.normal(isWeekend(date) ? nextDay(1, 50) : nextDay(0, 55), 18),
    riseMin: isWeekend(date) ? dice.normal(nextDay(10, 40), 30) : dice.normal(nextDay(6, 30), 5),
  }),
  poor: (dice) => ({
    unrest: 0.75 + 0.5 * dice.uniform(),
    bedtimeMin: dice.normal(evening(22, 30), 25),
    riseMin: dice.normal(nextDay(7), 30),
  }),
  shift: (dice, date) => {
    if (dayNumberOf(date) % ROTA_DAYS < ROTA_DAYS / 2) return planOfficeHours(dice, date);
    return {
      unrest: 0.15 + 0.45 * dice.uniform(),
      bedtimeMin: dice.normal(nextDay(9, 10), 20),
      riseMin: dice.normal(nextDay(16, 10), 25),
    };
  },
} satisfies Record<string, (dice: Dice, date: LocalDate) => SleepPlan>;

export type Sleeper = keyof typeof SLEEPERS;
