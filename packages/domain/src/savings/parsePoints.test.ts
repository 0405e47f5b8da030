import { expect, it } from 'vitest';

import { parsePoints } from './parsePoints';

it.each([
  '1200',
  '1,200',
  '１，２００',
  '１、２００',
  ' 1 200\n',
  '+1200',
  '1,200 Points',
  '1200pt',
  '１２００ﾎﾟｲﾝﾄ',
  '1200点',
  '1千200',
])('reads %j', (typed) => {
  expect(parsePoints(typed, 1550)).toBe(1200);
});

it('reads tens of thousands as they are written in Japanese', () => {
  expect(['１万', '1万2千', '1万2000'].map((typed) => parsePoints(typed, 100_000))).toEqual([
    10_000, 12_000, 12_000,
  ]);
});

it.each(['', '0', '-5', 'ー５', '9,5', '1.200', '1e3', '1551', 'many', 'points', '5+5'])(
  'refuses %j',
  (typed) => {
    expect(parsePoints(typed, 1550)).toBeNull();
  },
);
