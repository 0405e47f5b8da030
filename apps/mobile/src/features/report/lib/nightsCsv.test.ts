import { expect, test } from 'vitest';

import { nightsCsv } from './nightsCsv';

const SESSION: any = {
  inBedAt: '2027-01-10T14:00:00Z',
  outOfBedAt: '2027-01-10T22:00:00Z',
  utcOffsets: [],
};

test.each([
  ['+09:00', "'+09:00"],
  ['＝1', "'＝1"],
  ['\t@a', "'\t@a"],
  ['=A1,"b"', `"'=A1,""b"""`],
])('the CSV keeps %j as text', (timeZone, field) => {
  expect(nightsCsv([{ ...SESSION, timeZone }], String)).toContain(`,${field},`);
});
