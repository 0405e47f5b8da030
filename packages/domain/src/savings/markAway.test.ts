import fc from 'fast-check';
import { expect, it } from 'vitest';

import { shiftDate } from '../time';
import { awayRangeOn } from './earnings';
import { markAway } from './markAway';

const day = (index: number) => shiftDate('2027-01-01', index);
const marks = fc.array(
  fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }), fc.boolean())
    .map(([start, nights, isAway]) => ({ from: day(start), to: day(start + nights), isAway })),
);

it('gives each night its latest mark, in ranges that never touch', () => {
  fc.assert(
    fc.property(marks, (made) => {
      const ranges = made.reduce(markAway, []);
      for (let index = 0; index < 30; index++) {
        const latest = made.findLast((mark) => awayRangeOn(day(index), [mark]));
        expect(Boolean(awayRangeOn(day(index), ranges))).toBe(latest?.isAway ?? false);
      }
      const edges = ranges.flatMap(({ from, to }) => [from, to]);
      expect(edges).toEqual([...new Set(edges)].sort());
      expect(made.slice(-1).reduce(markAway, ranges)).toEqual(ranges);
    }),
  );
});
