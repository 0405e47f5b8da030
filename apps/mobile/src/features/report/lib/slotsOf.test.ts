import { expect, test } from 'vitest';

import { slotsOf } from './slotsOf';

test('each date of the period has its night, or an empty one', () => {
  const nights: any[] = [{ nightOf: '2027-01-30' }, { nightOf: '2027-01-31', rating: 3 }];
  expect(slotsOf({ from: '2027-01-31', to: '2027-02-01' }, nights)).toMatchObject([
    nights[1],
    { nightOf: '2027-02-01', sessions: [], main: null, rating: null },
  ]);
});
