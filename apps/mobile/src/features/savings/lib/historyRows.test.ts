import { daysBetween } from '@smart-mattress/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { calendars, day, tallyFrom } from '../../../../../../packages/domain/src/testing/ledgers';
import { historyRows } from './historyRows';

test('each month’s settled total stands above its lines, which know the ends of their card', () => {
  expect(historyRows(tallyFrom('eeep'.padStart(34, '-')), [], day(32))).toMatchObject([
    { kind: 'month', key: '2027-02', points: 60 },
    { key: '2027-02-03', isFirst: true, isLast: false },
    { key: '2027-02-02', isFirst: false, isLast: false },
    { key: '2027-02-01', isFirst: false, isLast: true },
    { kind: 'month', key: '2027-01', points: 30 },
    { key: '2027-01-31', isFirst: true, isLast: true },
  ]);
});

test('empty nights are cut where they were planned, marked or corrected', () => {
  const tally = { ...tallyFrom('e---aa-e'), correctedEmptyNights: [day(1)] };
  const rows = historyRows(tally, [{ from: day(5), to: day(6) }], day(8));
  expect(rows.flatMap((row) => (row.kind === 'empty' ? row.nights : []))).toEqual([
    { from: day(8), to: day(9), away: null, isCorrected: false },
    { from: day(6), to: day(7), away: null, isCorrected: false },
    { from: day(5), to: day(6), away: 'marked', isCorrected: false },
    { from: day(4), to: day(5), away: 'planned', isCorrected: false },
    { from: day(2), to: day(4), away: null, isCorrected: false },
    { from: day(1), to: day(2), away: null, isCorrected: true },
  ]);
});

test('every night from the first entry on is on exactly one line', () => {
  fc.assert(
    fc.property(calendars, (letters) => {
      const rows = historyRows(tallyFrom('e' + letters), [], day(letters.length));
      let next = letters.length + 1;
      for (const row of rows.filter(({ kind }) => kind !== 'month')) {
        next -= row.kind === 'empty' ? daysBetween(row.nights.from, row.nights.to) : 1;
        expect(row.key).toBe(day(next));
      }
      expect(next).toBe(0);
    }),
  );
});
