import { expect, test, vi } from 'vitest';

import { linkedDate } from './nightLinks';

vi.mock('expo-router', () => ({}));

test('a link opens only a real date', () => {
  expect(linkedDate('2027-01-10')).toBe('2027-01-10');
  const bad = ['2027-02-30', '2027-13-01', '2027-1-1', '', 'today', ['2027-01-10'], undefined];
  expect(bad.filter((text) => linkedDate(text) !== undefined)).toEqual([]);
});
