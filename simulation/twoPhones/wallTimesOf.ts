const DATES = ['09', '10', '11', '12', '13', '14', '15'].map((day) => `2027-01-${day}`);
const HOLIDAY = '2027-01-11';

export const inTokyo = (instant: number) =>
  new Date(instant + 9 * 3_600_000).toISOString().slice(0, 16);

/** When a schedule runs around the simulated days, as `YYYY-MM-DDTHH:mm`. It uses no code of ours. */
export function wallTimesOf(schedule: any): string[] {
  const { enabled, days, dates, onceOn, skipDates, skipHolidays, keptHolidays, moves, time } =
    schedule;
  return DATES.filter(
    (date) =>
      enabled &&
      (days.includes(new Date(date).getUTCDay()) || dates.includes(date) || onceOn === date) &&
      !skipDates.includes(date) &&
      !(skipHolidays && date === HOLIDAY && !keptHolidays.includes(date)),
  ).map((date) => moves.find((move) => move.date === date)?.to ?? `${date}T${time}`);
}
