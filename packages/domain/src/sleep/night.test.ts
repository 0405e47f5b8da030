import { expect, test } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { closesAt, lastNightAt, nightOf, pickScored } from './night';

const tokyo = (time: string) => Date.parse(`2027-01-${time}+09:00`);

test('a night turns at noon', () => {
  expect(nightOf(tokyo('05T11:59'), TOKYO)).toBe('2027-01-04');
  expect(nightOf(tokyo('05T12:00'), TOKYO)).toBe('2027-01-05');
});

test('last night turns at 04:00, or sooner once the newer night has arrived', () => {
  expect(lastNightAt(tokyo('11T04:00'), TOKYO, '2027-01-08')).toBe('2027-01-10');
  expect(lastNightAt(tokyo('11T03:59'), TOKYO, '2027-01-09')).toBe('2027-01-09');
  expect(lastNightAt(tokyo('11T03:59'), TOKYO, '2027-01-10')).toBe('2027-01-10');
});

test('the longest session is scored, the earlier of equals, and none under an hour', () => {
  const session = (inBedAt: number, inBedMin: number) => ({ inBedAt, inBedMin });
  expect(pickScored([session(1, 59), session(3, 60), session(2, 60)])).toEqual(session(2, 60));
  expect(pickScored([session(1, 59)])).toBeNull();
});

test('a session closes at once in the morning, and otherwise after an hour', () => {
  expect(closesAt(tokyo('11T05:00'), TOKYO)).toBe(tokyo('11T05:00'));
  expect(closesAt(tokyo('11T04:59'), TOKYO)).toBe(tokyo('11T05:59'));
  expect(closesAt(tokyo('11T12:00'), TOKYO)).toBe(tokyo('11T13:00'));
});
