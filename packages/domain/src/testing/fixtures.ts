import { BLANK_SCHEDULE, type Calendar, type IdentifiedSchedule } from '../schedule';
import { DAY_MS, MINUTE_MS, toIso, type UtcOffsets } from '../time';

export const TOKYO: UtcOffsets = [{ from: '2000-01-01T00:00:00.000Z', minutes: 540 }];

export function calendarOf(utcOffsets: UtcOffsets): Calendar {
  return { utcOffsets, holidays: [], away: null };
}

/** A weekday alarm at 06:30 unless changed. */
export function aSchedule(changes: Partial<IdentifiedSchedule> = {}): IdentifiedSchedule {
  return {
    ...BLANK_SCHEDULE,
    id: JSON.stringify(changes),
    time: '06:30',
    days: [1, 2, 3, 4, 5],
    level: 1,
    ...changes,
  };
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** `YYYY-MM-DD HH:mm`, by the engine's own zone database. */
export function wallClock(timeZone: string, instant: number) {
  if (!clocks.has(timeZone)) {
    const style = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
    clocks.set(timeZone, new Intl.DateTimeFormat('sv-SE', style));
  }
  return clocks.get(timeZone)!.format(instant);
}

export function offsetsByIntl(timeZone: string, from: number, to: number): UtcOffsets {
  const minutesAt = (instant: number) =>
    (Date.parse(`${wallClock(timeZone, instant).replace(' ', 'T')}Z`) - instant) / MINUTE_MS;
  const offsets = [{ from: toIso(from), minutes: minutesAt(from) }];
  for (let day = from; day < to; day += DAY_MS) {
    if (minutesAt(day + DAY_MS) === minutesAt(day)) continue;
    let change = day;
    while (minutesAt(change) === minutesAt(day)) change += 15 * MINUTE_MS;
    offsets.push({ from: toIso(change), minutes: minutesAt(change) });
  }
  return offsets;
}
