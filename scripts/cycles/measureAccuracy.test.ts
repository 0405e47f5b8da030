import { expect, it } from 'vitest';
import { measureAccuracy } from './measureAccuracy';

const bounds = (ends) => ends.map((end, index) => [ends[index - 1] ?? 0, end]);
const outcome = (reference, estimate): any => ({
  night: { expected: { cycleBounds: bounds(reference) } },
  estimate: bounds(estimate),
});

it('matches boundaries once each, within 15 minutes, leaving out the last end', () => {
  expect(
    measureAccuracy([
      outcome([200, 400, 900], [230, 431, 900]),
      outcome([200, 900], [190, 210, 600, 900]),
    ]),
  ).toEqual({ exact: 0.5, withinOne: 0.5, boundaryF1: 0.5 });
});
