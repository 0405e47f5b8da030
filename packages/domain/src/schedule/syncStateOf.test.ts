import { expect, test } from 'vitest';

import { aSchedule, TOKYO } from '../testing/fixtures';
import type { IdentifiedSchedule } from './schedule';
import { syncStateOf } from './syncStateOf';

const MONDAY = Date.parse('2027-01-11T09:00+09:00');
const settings = { timeZone: 'Asia/Tokyo', away: null, utcOffsets: TOKYO };
const DROPPED = { label: null, dates: [], moves: [], keptHolidays: [], wakeWindowMin: 0 as const };

test.each<[Partial<IdentifiedSchedule>, string]>([
  [{}, 'synced'],
  [{ label: 'Work' }, 'synced'],
  [{ wakeWindowMin: 20 }, 'pending'],
  [{ wakeWindowMin: 20, enabled: false }, 'synced'],
  [{ days: [], dates: ['2027-01-12'] }, 'pending'],
  [{ moves: [{ date: '2027-01-12', to: '2027-01-12T05:30' }] }, 'pending'],
  [{ moves: [{ date: '2027-01-08', to: '2027-01-08T05:30' }] }, 'synced'],
  [{ skipHolidays: true, keptHolidays: ['2027-02-11'] }, 'pending'],
])('%j on firmware that drops the fields that it does not know is %s', (changes, state) => {
  const saved = { ...aSchedule(changes), revision: 1 };
  const stateWith = (copy: typeof saved) =>
    syncStateOf(saved, settings, { held: { ...settings, schedules: [copy] }, refused: [] }, MONDAY)
      .syncState;
  expect([stateWith({ ...saved, ...DROPPED }), stateWith(saved)]).toEqual([state, 'synced']);
});
