import { EPOCHS_PER_MINUTE, type LocalDate } from '@smart-mattress/domain';

import { diceFor } from './dice';
import { generateNight, generateSleep, generateTimeAwake } from './generateNight';
import { riseMinOf, type Night, type NightOfLife } from './night';
import { dayNumberOf, type Sleeper } from './sleepers';

/** On which days of each fortnight a thing happens, so that any two weeks have them all. */
const DAYS_OF = { nap: [2, 5, 12], splitNight: [1], reading: [3, 9], pieces: [0, 4, 6, 10] };
export const FORTNIGHT = 14;
const READING_MIN = 60;
const NAP_AT_MIN = (24 + 14) * 60;
/** Nobody naps this soon after getting up. */
const UP_BEFORE_NAP_MIN = 2.5 * 60;
const BREAK = { afterMin: 2.5 * 60, minutes: 70 };
const UPLOAD_EVERY_MIN = 2 * 60;

function partOf(night: Night, fromMin: number, toMin = Infinity): Night {
  const [start, end] = [fromMin * EPOCHS_PER_MINUTE, toMin * EPOCHS_PER_MINUTE];
  return {
    ...night,
    bedtimeMin: night.bedtimeMin + fromMin,
    stages: night.stages.slice(start, end),
    movement: night.movement.slice(start, end),
  };
}

function cutIntoUploads(night: Night): Night[] {
  const length = Math.ceil((riseMinOf(night) - night.bedtimeMin) / UPLOAD_EVERY_MIN);
  return Array.from({ length }, (_, index) =>
    partOf(night, index * UPLOAD_EVERY_MIN, (index + 1) * UPLOAD_EVERY_MIN),
  );
}

/** For parts with no gap between them. */
function joinUploads(parts: Night[]): Night {
  const stages = parts.map((part) => part.stages).join('');
  return { ...parts[0]!, stages, movement: parts.flatMap(({ movement }) => movement) };
}

/**
 * All that a mattress records of a made-up person under one date. With `isBrief` the report comes out
 * the same from half as many uploads: there are no sits on the bed, and no sleep is cut into pieces.
 */
export function generateLife(
  seed: number,
  date: LocalDate,
  sleeper: Sleeper,
  isBrief = false,
): NightOfLife {
  const night = generateNight(seed, date, sleeper);
  if (sleeper === 'unbroken') return { sleep: [night], others: [] };

  const dice = diceFor(seed, date, 'life');
  const has = (thing: keyof typeof DAYS_OF): boolean =>
    DAYS_OF[thing].includes(dayNumberOf(date) % FORTNIGHT);
  const [bedtimeMin, riseMin] = [night.bedtimeMin, Math.ceil(riseMinOf(night))];

  const sleep = has('splitNight')
    ? [partOf(night, 0, BREAK.afterMin), partOf(night, BREAK.afterMin + BREAK.minutes)]
    : [night];
  if (has('reading')) sleep.unshift(generateTimeAwake(dice, bedtimeMin - READING_MIN, READING_MIN));

  // People sit on the bed to fold laundry or to dress.
  const sits = [bedtimeMin - 100, riseMin + 20]
    .filter(() => dice.uniform() < 0.4)
    .map((fromMin) => generateTimeAwake(dice, fromMin, 1 + 5 * dice.uniform()));
  const naps: Night[] = [];
  if (has('nap') && riseMin + UP_BEFORE_NAP_MIN < NAP_AT_MIN) {
    const fromMin = dice.normal(NAP_AT_MIN, 15);
    const nap = { bedtimeMin: fromMin, riseMin: fromMin + 30 + 50 * dice.uniform(), unrest: 0.1 };
    naps.push(generateSleep(dice, nap));
  }
  if (isBrief) return { sleep: has('reading') ? [joinUploads(sleep)] : sleep, others: naps };
  return {
    sleep: has('pieces') ? sleep.flatMap(cutIntoUploads) : sleep,
    others: [...sits, ...naps],
  };
}
