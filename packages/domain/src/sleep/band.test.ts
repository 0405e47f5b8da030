import { expect, test } from 'vitest';

import { bandOf } from './band';

test.each([
  [85, 420, 0, 'veryGood'],
  [84, 420, 0, 'good'],
  [70, 360, 0, 'good'],
  [69, 420, 0, 'fair'],
  [55, 200, 0, 'fair'],
  [54, 420, 0, 'low'],
  [97, 359, 0, 'short'],
  [70, 200, 100, 'short'],
  [75, 300, 60, 'good'],
])('a score of %i with %i asleep and %i missed is %s', (score, asleepMin, missingMin, band) => {
  expect(bandOf(score, { asleepMin, missingMin })).toBe(band);
});
