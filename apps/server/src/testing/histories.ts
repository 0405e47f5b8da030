import {
  groupIntoNights,
  joinRecordings,
  middleOf,
  MINUTE_MS,
  nightOf,
  scoreSessions,
  shiftDate,
  spanOf,
  toIso,
  toNight,
  totalsOf,
} from '@smart-mattress/domain';
import { generateLife } from '@smart-mattress/mattress';

const UTC = [{ from: 0, minutes: 0 }];
const FIRST_NIGHT = '2027-01-01';

/** What was recorded under one date, and how the sleeper rated it. */
export interface Day {
  recordings: { bedtimeMin: number; stages: string }[];
  rating?: number | null;
}

/** `a10 l30` is 10 minutes awake, then 30 of light sleep. */
export function dayOf(runs: string, rating: number | null = null, bedtimeMin = 23 * 60): Day {
  const stages = runs.replace(/(.)(\d+) ?/g, (_, code, minutes) => code.repeat(minutes * 2));
  return { recordings: [{ bedtimeMin, stages }], rating };
}

export function daysInTheLifeOf(
  sleeper: Parameters<typeof generateLife>[2],
  length: number,
  seed = 1,
) {
  return Array.from({ length }, (_, index): Day => {
    const { sleep, others } = generateLife(seed, shiftDate(FIRST_NIGHT, index), sleeper);
    return { recordings: [...sleep, ...others] };
  });
}

/** The scored nights of these days in a row. Each session keeps its stages. */
export function historyOf(days: Day[], firstNight = FIRST_NIGHT) {
  const dates = days.map((_, index) => shiftDate(firstNight, index));
  const recordings = days.flatMap((day, index) =>
    day.recordings.map(({ bedtimeMin, stages }) => ({
      inBedAt: Date.parse(dates[index]!) + Math.round(bedtimeMin) * MINUTE_MS,
      stages,
      movement: Array<number>(stages.length).fill(0),
    })),
  );
  const sessions = joinRecordings(recordings, UTC).map((joined) => ({
    ...totalsOf(joined.stages),
    stages: joined.stages,
    nightOf: nightOf(middleOf(spanOf(joined)), UTC),
    inBedAt: toIso(joined.inBedAt),
    outOfBedAt: toIso(spanOf(joined).to),
    utcOffsets: UTC,
    cycles: 0,
    score: null as number | null,
    points: null as number | null,
    correction: null,
    beforeHoliday: false,
  }));
  return groupIntoNights(sessions)
    .map((night) => ({
      ...toNight(night.nightOf, scoreSessions(night.sessions)),
      rating: days[dates.indexOf(night.nightOf)]?.rating ?? null,
    }))
    .filter(({ scored }) => scored);
}
