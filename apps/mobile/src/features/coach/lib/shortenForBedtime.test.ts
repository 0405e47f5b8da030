import { expect, test } from 'vitest';

import { shortenForBedtime } from './shortenForBedtime';

test.each([
  [
    'Awake 3 h. Rise steadily. It helps.',
    'Awake 3 h. Score 40. Rise steadily. It helps.',
    'Rise steadily. It helps.',
  ],
  ['3時間でした。続けましょう。', '3時間でした。40点です。続けましょう。', '続けましょう。'],
  ['A best. Awake 2 h.', 'A best. Awake 2 h. Rise steadily.', 'A best.'],
  ['A best.', 'A best. Keep going.', 'A best.'],
])('"%s" leaves its problem out', (summary, text, shown) => {
  expect(shortenForBedtime({ summary, text })).toBe(shown);
});
