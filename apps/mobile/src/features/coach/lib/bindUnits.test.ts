import { expect, test } from 'vitest';

import { bindUnits } from './bindUnits';

test('binds durations and nothing else', () => {
  expect(bindUnits('7 h 12 min, 5 h or 52 min, and 9 higher').replaceAll('\u00a0', '_')).toBe(
    '7_h_12_min, 5_h or 52_min, and 9 higher',
  );
});
