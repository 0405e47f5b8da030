import { expect, test } from 'vitest';

import { TOKYO } from '../testing/fixtures';
import { tokyo } from '../testing/sessions';
import { closesAt, lastNightAt, nightOf } from './nightOf';

test('a night runs from 18:00 to 18:00', () => {
  expect(nightOf(tokyo('05T17:59'), TOKYO)).toBe('2027-01-04');
  expect(nightOf(tokyo('05T18:00'), TOKYO)).toBe('2027-01-05');
});

test('last night turns at 04:00, or sooner once a newer night is slept', () => {
  expect(lastNightAt(tokyo('11T04:00'), TOKYO, '2027-01-08')).toBe('2027-01-10');
  expect(lastNightAt(tokyo('11T03:59'), TOKYO, '2027-01-09')).toBe('2027-01-09');
  expect(lastNightAt(tokyo('11T03:59'), TOKYO, '2027-01-10')).toBe('2027-01-10');
  expect(lastNightAt(tokyo('11T22:30'), TOKYO, '2027-01-11')).toBe('2027-01-11');
});

test('a session closes at once in the morning, and otherwise after an hour', () => {
  expect(closesAt(tokyo('11T05:00'), TOKYO)).toBe(tokyo('11T05:00'));
  expect(closesAt(tokyo('11T04:59'), TOKYO)).toBe(tokyo('11T05:59'));
  expect(closesAt(tokyo('11T12:00'), TOKYO)).toBe(tokyo('11T13:00'));
});
