import { expect, it } from 'vitest';

import { day, tallyFrom } from '../testing/ledgers';
import { currentSkyMonth, skyOf } from './sky';
import { fillWish } from './wishes';

it('has a star for every settled night, one of 0 points too, and never a nap as its best', () => {
  const tally = tallyFrom('e0-anp');
  const wish = fillWish({ id: 'tea', name: 'Tea', points: 60, from: day(0) }, tally.settled);
  const sky = skyOf('2027-01', tally, [wish]);
  expect(sky).toMatchObject({
    starCount: 3,
    points: 75,
    best: { nightOf: day(0) },
    change: null,
    wishes: [wish],
  });
  expect(
    sky.nights
      .slice(0, 7)
      .map(({ state }) => state)
      .join(' '),
  ).toBe('star star empty away star provisional empty');
  expect(sky.nights.filter(({ reachedWish }) => reachedWish)).toMatchObject([{ nightOf: day(4) }]);
});

it('compares a month with the one before, only if that has a star', () => {
  const tally = tallyFrom(`${'ee'.padEnd(31, '-')}${'e'.padEnd(59, '-')}e`);
  expect(['2027-02', '2027-04'].map((month) => skyOf(month, tally, []).change)).toEqual([
    -30,
    null,
  ]);
});

it('stays on a finished month while its last night is last night', () => {
  const january = 'e'.repeat(31);
  expect(currentSkyMonth(tallyFrom(january), day(30))).toBe('2027-01');
  expect(currentSkyMonth(tallyFrom(january), day(31))).toBe('2027-02');
  expect(currentSkyMonth(tallyFrom(`${january}p`), day(30))).toBe('2027-02');
});
