import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ledgers, tallyFrom, tallyOfEntries } from '../testing/ledgers';
import { sumPoints } from './earnings';
import { milestonesReached, wayToMilestone } from './milestones';

const MILESTONES = [
  100,
  250,
  500,
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12.5, 15, 17.5, 20].map((n) => n * 1000),
];

it('dates every milestone passed by the night that reached it', () => {
  fc.assert(
    fc.property(ledgers, (entries) => {
      const tally = tallyOfEntries(entries);
      const reached = milestonesReached(tally).reverse();
      expect(reached.map(({ points }) => points)).toEqual(
        MILESTONES.filter((at) => at <= tally.balance),
      );
      for (const { points, nightOf } of reached) {
        expect(sumPoints(entries.filter((one) => one.nightOf < nightOf))).toBeLessThan(points);
        expect(sumPoints(entries.filter((one) => one.nightOf <= nightOf))).toBeGreaterThanOrEqual(
          points,
        );
      }
      expect(wayToMilestone(tally).next).toBe(MILESTONES[reached.length]);
    }),
  );
});

it('is not reached by provisional points', () => {
  expect(milestonesReached(tallyFrom('eep'))).toEqual([]);
  expect(wayToMilestone(tallyFrom('eep'))).toMatchObject({ next: 100, pointsLeft: 40 });
  expect(milestonesReached(tallyFrom('een'))).toHaveLength(1);
});

it('counts the nights to the next one at the pace of recent full nights', () => {
  const tally = tallyFrom(`${'0'.repeat(10)}${'e'.repeat(14)}nnnn`);
  expect(wayToMilestone(tally)).toEqual({
    next: 1000,
    pointsLeft: 400,
    share: 0.2,
    nightsLeft: 14,
  });
  expect(wayToMilestone(tallyFrom('e'.repeat(334))).next).toBe(12_500);
  expect(wayToMilestone(tallyFrom('00')).nightsLeft).toBeNull();
});
