import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { gridLevels } from './gridLevels';

test('a trend’s grid encloses its values in a few bands', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(100), (a, b) => {
      const levels = gridLevels(Math.min(a, b), Math.max(a, b), [10, 20]);
      expect(levels[0]).toBeLessThanOrEqual(Math.min(a, b));
      expect(levels.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b));
      expect([2, 3, 4, 5, 6]).toContain(levels.length);
    }),
  );
});
