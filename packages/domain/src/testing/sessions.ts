import { groupIntoNights, middleOf, nightOf, outOfBedAt, scoreSessions } from '../sleep';
import { spanOf, totalsOf, type SleepSession } from '../sleep';
import { toIso } from '../time';
import { TOKYO } from './fixtures';

/** `10T23:00` is that time on 10 January 2027 in Tokyo. */
export const tokyo = (time: string) => Date.parse(`2027-01-${time}+09:00`);

/** `a10 l0.5` is 10 minutes awake, then one epoch of light sleep. */
export const stagesOf = (runs: string) =>
  runs.replace(/(.)([\d.]+) ?/g, (_, code, minutes) => code.repeat(minutes * 2));

/** 480 minutes in bed, 432 asleep, 108 deep and 10 to fall asleep: it scores 95. */
export const STANDARD = 'a10 d108 l324 a38';

export function aRecording(start: string, runs = STANDARD) {
  const stages = stagesOf(runs);
  return { inBedAt: tokyo(start), stages, movement: Array<number>(stages.length).fill(1) };
}

export function aSession(
  start: string,
  runs = STANDARD,
  changes: Partial<SleepSession> = {},
): SleepSession {
  const recording = aRecording(start, runs);
  return {
    ...totalsOf(recording.stages),
    nightOf: nightOf(middleOf(spanOf(recording)), TOKYO),
    inBedAt: toIso(recording.inBedAt),
    outOfBedAt: toIso(outOfBedAt(recording)),
    utcOffsets: TOKYO,
    cycles: 4,
    score: null,
    points: null,
    correction: null,
    beforeHoliday: false,
    ...changes,
  };
}

/** The scored nights that these sessions make, oldest first. */
export const nightsOf = (...sessions: SleepSession[]) =>
  groupIntoNights(groupIntoNights(sessions).flatMap((night) => scoreSessions(night.sessions)));

/** One session at the same time on each of these days of January. */
export const onDays = (days: number[], time: string, runs = STANDARD) =>
  days.map((day) => aSession(`${String(day).padStart(2, '0')}T${time}`, runs));
