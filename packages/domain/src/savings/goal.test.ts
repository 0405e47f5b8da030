import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ledgers, tallyFrom, tallyOfEntries } from '../testing/ledgers';
import { goalIn, mostPointsIn, suggestGoal } from './goal';
import { shiftMonth } from './months';

it.each([
  ['e'.repeat(31), 890],
  ['e-'.repeat(15) + 'e', 450],
  ['ea'.repeat(15) + 'e', 890],
  ['enep', 890],
  ['000', null],
  ['', null],
])('after %s suggests %s for February', (nights, goal) => {
  expect(suggestGoal('2027-02', tallyFrom(nights))).toBe(goal);
});

it('suggests only what a month can earn', () => {
  expect(['2027-01', '2027-02', '2028-02'].map(mostPointsIn)).toEqual([1550, 1400, 1450]);
  fc.assert(
    fc.property(ledgers, (entries) => {
      expect(suggestGoal('2028-02', tallyOfEntries(entries)) ?? 0).toBeLessThanOrEqual(1450);
    }),
  );
});

it('holds until it is changed', () => {
  const changes = [
    { month: '2026-11', points: 900 },
    { month: '2027-01', points: null },
  ];
  const goals = [0, 1, 2, 3].map((by) => goalIn(shiftMonth('2026-10', by), changes));
  expect(goals).toEqual([null, 900, 900, null]);
});
