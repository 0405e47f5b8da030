import { expect, test } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { checkInDate } from './checkInDate';

test.each([
  ['2027-01-11T23:00', null],
  ['2027-01-12T03:59', null],
  ['2027-01-12T04:00', '2027-01-12'],
])('linked on 11 January, at %s the check-in is for %s', (now, date) => {
  const linkedAt = Date.parse('2027-01-11T08:00+09:00');
  expect(checkInDate(Date.parse(`${now}+09:00`), TOKYO, linkedAt)).toBe(date);
});
