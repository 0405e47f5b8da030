import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anEntry, day, ledgers, tallyFrom, tallyOfEntries } from '../testing/ledgers';
import { findHeadStart, forecastWish, suggestWishPoints } from './planWish';
import { fillWish, MAX_WISH_POINTS } from './wishes';

const wishOf = (points: number, tally, from = day(0)) =>
  fillWish({ id: 'spa', name: 'Spa', points, from }, tally.settled);
const amountsFor = (tally) => suggestWishPoints(tally).map(({ points }) => points);

it('suggests a week, a month and a season at the sleeper’s own pace', () => {
  expect(amountsFor(tallyFrom('eeee'))).toEqual([200, 900, 2700]);
  expect(
    amountsFor(tallyOfEntries([0, 6, 0, 2].map((points, night) => anEntry(night, points)))),
  ).toEqual([14, 60, 180]);
  expect(suggestWishPoints(tallyFrom('00p')).map(({ span }) => span)).toEqual([null, null, null]);
});

it('suggests only amounts that a wish can have, each larger than the last', () => {
  fc.assert(
    fc.property(ledgers, (entries) => {
      const amounts = [0, ...amountsFor(tallyOfEntries(entries)), MAX_WISH_POINTS];
      expect(amounts).toEqual([...new Set(amounts.map(Math.round))].sort((a, b) => a - b));
    }),
  );
});

it.each([
  ['eee', 150, { nights: 2, date: day(5) }],
  ['e-e', 150, { nights: 5, date: day(8) }],
  ['eee-aa', 150, { nights: 2, date: day(7) }],
  ['000', 150, null],
  ['eee', 100_000, null],
])('after %s, forecasts a wish of %i as %j', (nights, points, forecast) => {
  const tally = tallyFrom(nights);
  expect(forecastWish(wishOf(points, tally), tally, day(3))).toEqual(forecast);
});

it('offers the next wish the nights since the last one was reached', () => {
  const tally = tallyFrom('eee-ep');
  expect(findHeadStart(wishOf(50, tally), tally)).toEqual({ from: day(2), points: 60 });
  expect(wishOf(500, tally, day(2)).saved).toBe(60);
  expect([120, 121].map((points) => findHeadStart(wishOf(points, tally), tally))).toEqual([
    null,
    null,
  ]);
});
