import { expect, test } from 'vitest';

import { barPath, circlePath, linePath } from './svgPaths';

test('a line has a gap where a night is missing', () => {
  const at = (x: number) => ({ x, y: 10 / 3 });
  expect(linePath([at(0), at(1), null, at(3), at(4)])).toBe('M0 3.33L1 3.33M3 3.33L4 3.33');
});

test('a bar without corners is a rectangle', () => {
  expect(barPath({ x: 1, width: 4 }, 2, 6)).toBe('M1 2h4v6h-4z');
});

test('corners are cut down to fit the bar', () => {
  expect(barPath({ x: 7, width: 6 }, 17, 6, 100)).toBe(circlePath(10, 20, 3));
  expect(circlePath(10, 20, 3)).toMatch(/^M10 17h0a3 3 /);
});
