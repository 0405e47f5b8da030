export const WEEKDAYS = [1, 2, 3, 4, 5];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function alarm(time: string, fields: object = {}) {
  return { type: 'alarm', time, days: EVERY_DAY, level: 2, enabled: true, ...fields };
}

export function heater(time: string, fields: object = {}) {
  return alarm(time, { type: 'heater', ...fields });
}

/** `10T23:00` is that time on 10 January 2027 in Tokyo. */
export const tokyo = (wallTime: string) => `2027-01-${wallTime}:00+09:00`;

export function recordingOf(inBedAt: string | number, stages: string) {
  const movement = Array.from(stages, (stage) => (stage === 'a' ? 40 : 3));
  return {
    inBedAt: typeof inBedAt === 'number' ? new Date(inBedAt).toISOString() : inBedAt,
    stages,
    movement,
  };
}

/** In minutes. The defaults score 95, for 45 points. */
export function night(
  inBedAt: string | number,
  { inBed = 480, asleep = 432, deep = 108, onset = 10 } = {},
) {
  const run = (code: string, minutes: number) => code.repeat(minutes * 2);
  const stages =
    run('a', onset) + run('d', deep) + run('l', asleep - deep) + run('a', inBed - asleep - onset);
  return recordingOf(inBedAt, stages);
}
