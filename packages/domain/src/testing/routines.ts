import type { SleepSession } from '../sleep';
import { TOKYO } from './fixtures';
import { nightsOf, onDays, tokyo } from './sessions';

/** Each last got up on 10 January. */
export const OFFICE = onDays([3, 4, 5, 6, 7, 8, 9], '23:00');
export const BAKER = onDays([3, 4, 5, 6, 7, 8, 9], '19:00');
export const DAY_SLEEPER = onDays([4, 5, 6, 7, 8, 9, 10], '09:00');
export const ON_A_ROTA = [...onDays([3, 4, 5, 6], '09:00'), ...onDays([7, 8, 9], '23:00')];

export const routineOf = (sessions: SleepSession[], now: string, alarm: string | null = null) => ({
  now: tokyo(now),
  utcOffsets: TOKYO,
  nights: nightsOf(...sessions),
  nextAlarmAt: alarm === null ? null : tokyo(alarm),
  goalMin: 420,
});
