import { expect, test } from 'vitest';

import { splitAtDates } from './splitAtDates';

test.each([
  ['Last night · |10–11 Jan'],
  ['Last night · |31 Dec – |1 Jan'],
  ['昨夜・|1月10日〜11日'],
  ['2025年12月31日〜|2026年1月1日'],
])('%s wraps only where it is marked', (marked) => {
  expect(splitAtDates(marked.replaceAll('|', ''))).toEqual(marked.split('|'));
});
