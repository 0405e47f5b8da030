import { shiftDate } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesOf, periodOf } from './periods';

const LAST = '2028-03-10';

test.each(['week', 'month'] as const)(
  'each night is in one %s, and they follow without a gap',
  (kind) => {
    fc.assert(
      fc.property(fc.nat(3650), (daysAgo) => {
        const date = shiftDate(LAST, -daysAgo);
        const period = periodOf(kind, date, LAST);
        expect(datesOf(period)).toContain(date);
        expect(periodOf(kind, shiftDate(period.from, -1), LAST).to).toBe(
          shiftDate(period.from, -1),
        );
      }),
    );
  },
);

test('the newest week ends on the last night, and a month is the calendar’s', () => {
  expect(periodOf('week', LAST, LAST)).toEqual({ from: '2028-03-04', to: LAST });
  expect(periodOf('month', '2028-02-11', LAST)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
