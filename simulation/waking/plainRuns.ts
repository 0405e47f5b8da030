import { DAY_MS, MINUTE_MS, toIso } from '@smart-mattress/domain';

const TOKYO_MS = 540 * MINUTE_MS;

export const nameOf = ({ type, scheduleId, at }: any) =>
  `${type} ${scheduleId} ${toIso(+new Date(at) + TOKYO_MS).slice(5, 16)}`;

/** The runs of daily schedules in Tokyo with a set time in (from, to], without the domain's help. */
export function plainRuns(schedules: readonly any[], from: number, to: number) {
  const runs = [];
  for (const { id: scheduleId, type, time, enabled, skipDates } of schedules) {
    const inDay = (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS - TOKYO_MS;
    const first = (Math.floor((from - inDay) / DAY_MS) + 1) * DAY_MS + inDay;
    for (let at = first; enabled && at <= to; at += DAY_MS) {
      if (!skipDates.includes(toIso(at + TOKYO_MS).slice(0, 10)))
        runs.push({ type, scheduleId, at });
    }
  }
  return runs;
}
