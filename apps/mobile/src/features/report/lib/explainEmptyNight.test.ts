import { expect, test } from 'vitest';

import { explainEmptyNight } from './explainEmptyNight';

const NOW = Date.parse('2027-01-11T09:00Z');
const AWAY = [{ from: '2027-01-03', to: '2027-01-05' }];

test.each([
  ['2027-01-10', true, 'notYet'],
  ['2027-01-09', true, null],
  ['2027-01-10', false, 'offline'],
  ['2027-01-08', false, 'offline'],
  ['2027-01-07', false, null],
  ['2027-01-04', false, 'away'],
])('%s, with online %s and last heard on 9 January at 03:00, is %s', (date, online, reason) => {
  const mattress = { online, lastSeenAt: '2027-01-09T03:00Z', linkedAt: '', utcOffsets: [] };
  expect(explainEmptyNight(date, mattress, AWAY, NOW)).toBe(reason);
});
