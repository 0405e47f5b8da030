import { expect, test } from 'vitest';

import { slotsOf } from './slotsOf';

test('each date has a slot, with its scored session if it has one', () => {
  const short: any = { nightOf: '2027-01-31', score: null, inBedMin: 40, asleepMin: 30 };
  const scored: any = { nightOf: '2027-01-31', score: 90, inBedMin: 480, asleepMin: 430 };
  const earlier = { ...scored, nightOf: '2027-01-30' };
  expect(slotsOf({ from: '2027-01-31', to: '2027-02-01' }, [earlier, short, scored])).toEqual([
    { date: '2027-01-31', session: scored },
    { date: '2027-02-01', session: undefined },
  ]);
});
