import { expect, test } from 'vitest';

import { formatUtcOffset } from './formatUtcOffset';

test('shows minutes only where a zone has them', () => {
  expect([540, 0, 345, -210].map(formatUtcOffset)).toEqual([
    'UTC+9',
    'UTC+0',
    'UTC+5:45',
    'UTC−3:30',
  ]);
});
