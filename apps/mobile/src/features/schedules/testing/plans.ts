import { BLANK_SCHEDULE } from '@smart-mattress/domain';

export const TOKYO: any = {
  timeZone: 'Asia/Tokyo',
  utcOffsets: [{ from: '2026-01-01T00:00:00Z', minutes: 540 }],
  holidays: [],
  away: null,
};

export const inTokyo = (dateAndTime: string) => Date.parse(`${dateAndTime}+09:00`);

export const dailyAlarm = (time: string, changes = {}): any => ({
  ...BLANK_SCHEDULE,
  id: 'wake',
  type: 'alarm',
  time,
  days: [0, 1, 2, 3, 4, 5, 6],
  level: 2,
  ...changes,
});
