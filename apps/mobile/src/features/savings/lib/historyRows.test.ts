import { expect, test } from 'vitest';

import { historyRows } from './historyRows';

test('each month’s total stands above its nights, which know the ends of their card', () => {
  const entries = ['2027-01-02', '2027-01-01', '2026-11-30'].map((nightOf): any => ({ nightOf }));
  const months = [
    { month: '2027-01', points: 70 },
    { month: '2026-11', points: 0 },
  ];
  expect(historyRows({ entries, months })).toMatchObject([
    { kind: 'month', month: '2027-01', points: 70 },
    { entry: entries[0], isFirst: true, isLast: false },
    { entry: entries[1], isFirst: false, isLast: true },
    { kind: 'month', month: '2026-11', points: 0 },
    { entry: entries[2], isFirst: true, isLast: true },
  ]);
});
