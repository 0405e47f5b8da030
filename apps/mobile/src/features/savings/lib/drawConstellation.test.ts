import { skyOf } from '@smart-mattress/domain';
import { expect, test } from 'vitest';

import { tallyFrom } from '../../../../../../packages/domain/src/testing/ledgers';
import { drawConstellation } from './drawConstellation';

const draw = (nights: string) => drawConstellation(skyOf('2027-01', tallyFrom(nights), []));
const countParts = (path: string) => path.split('M').length - 1;

test.each([
  ['e', 0, 0, 30],
  ['e0e-ee', 3, 0, 26],
  ['eeaae', 1, 3, 28],
  ['eep', 1, 0, 28],
  ['0'.repeat(31), 31, 0, 0],
])('%s has %i lines, %i dotted ones and %i empty places', (nights, ...counts) => {
  const { lines, awayLines, emptyPlaces } = draw(nights);
  expect([lines, awayLines, emptyPlaces].map(countParts)).toEqual(counts);
});

test('a night of 0 is a smaller star, and no star moves as the month fills', () => {
  const [zero, earning] = draw('0e').stars;
  expect(zero.radius).toBeGreaterThan(1);
  expect(earning.radius).toBeGreaterThan(zero.radius);
  expect(draw('0e'.repeat(15)).stars[1]).toMatchObject({ x: earning.x, y: earning.y });
});
