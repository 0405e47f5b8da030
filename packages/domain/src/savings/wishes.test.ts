import fc from 'fast-check';
import { expect, it } from 'vitest';

import { day, ledgers, tallyFrom } from '../testing/ledgers';
import { sumPoints } from './earnings';
import { fillWish, findCurrentWish, sortWishes } from './wishes';

const aWish = (points: number, start = 0, id = 'spa') => ({
  id,
  name: 'Spa',
  points,
  from: day(start),
});

it('holds the points from its first night on, and is reached by the night that fills it', () => {
  fc.assert(
    fc.property(
      ledgers,
      fc.integer({ min: 1, max: 3000 }),
      fc.nat(200),
      (entries, points, start) => {
        const counted = entries.filter(({ nightOf }) => nightOf >= day(start));
        const filling = counted.find(
          (_, index) => sumPoints(counted.slice(0, index + 1)) >= points,
        );
        expect(fillWish(aWish(points, start), entries.toReversed())).toMatchObject({
          saved: Math.min(points, sumPoints(counted)),
          reachedOn: filling?.nightOf ?? null,
        });
      },
    ),
  );
});

it('shows the newest wish that is still open, when two phones each made one', () => {
  const wishes = sortWishes([aWish(50, 1, 'cake'), aWish(90, 1, 'book'), aWish(30, 0, 'tea')]);
  const currentAfter = (nights: string) =>
    findCurrentWish(wishes.map((wish) => fillWish(wish, tallyFrom(nights).settled)))?.id;
  expect(['ee', 'eee', 'eeee'].map(currentAfter)).toEqual(['cake', 'book', 'cake']);
});
