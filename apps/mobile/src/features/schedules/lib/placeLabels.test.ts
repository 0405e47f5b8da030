import { expect, test } from 'vitest';

import { placeLabels } from './placeLabels';

const place = (...xs: number[]) =>
  placeLabels(
    xs.map((x) => ({ x, labelWidth: 30 })),
    [0, 200],
    5,
  );

test('a label goes after its mark, else before it, else nowhere', () => {
  expect(place(50, 120)).toEqual([55, 125]);
  expect(place(190)).toEqual([155]);
  expect(place(50, 70, 90)).toEqual([15, null, 95]);
});
