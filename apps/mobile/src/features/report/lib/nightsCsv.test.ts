import { toNight } from '@smart-mattress/domain';
import { csvParse } from 'd3-dsv';
import { expect, test } from 'vitest';

import {
  aSession,
  nightsOf,
  STANDARD,
} from '../../../../../../packages/domain/src/testing/sessions';
import { nightsCsv } from './nightsCsv';

const csvOf = (nights: any[]) => nightsCsv(nights, (word) => word.split('.').at(-1)!);

test.each([
  ['+09:00', "'+09:00"],
  ['＝1', "'＝1"],
  ['\t@a', "'\t@a"],
  ['=A1,"b"', `"'=A1,""b"""`],
])('the CSV keeps %j as text', (timeZone, field) => {
  const session = { ...aSession('10T23:00'), timeZone };
  expect(csvOf(nightsOf(session))).toContain(`,${field},`);
});

test("a night's total and rating come once, and each part is named and marked", () => {
  const [slept, lent] = nightsOf(
    aSession('10T23:00'),
    aSession('11T14:00', '-10 l60'),
    aSession('11T23:00', STANDARD, { correction: { excluded: true } }),
  );
  const text = csvOf([{ ...slept, rating: 4 }, lent, { ...toNight('2027-01-12', []), rating: 2 }]);
  expect([...csvParse(text.slice(1))]).toMatchObject([
    { nightAsleepMin: '492', rating: '4', kind: 'sleep', asleepMin: '432', corrected: '0' },
    {
      nightOf: '2027-01-10',
      nightAsleepMin: '',
      kind: 'nap',
      inBedAt: '2027-01-11 14:00',
      onsetMin: '',
    },
    { nightAsleepMin: '', kind: 'excluded', points: '', corrected: '1' },
    { nightOf: '2027-01-12', rating: '2', kind: '' },
  ]);
});
